import { useCallback, type ReactElement } from 'react';
import { Page } from '@/components/layouts/Page';
import { RecordList } from '@/components/lists/RecordList';
import { MissionCard } from '@/components/missions/MissionCard';
import { TravelNotice } from '@/components/missions/TravelNotice';
import { Planet } from '@/components/sky/Planet';
import { useNotify } from '@/contexts/notices';
import { ViewTicker } from '@/contexts/screenTickers';
import { useMissions } from '@/hooks/useMissions';
import { overMissionLimit } from '@/services/missions';
import type { ScreenProps } from '../routes';

export function MissionsScreen({ navigation }: ScreenProps<'Missions'>): ReactElement {
  const missions = useMissions();
  const notify = useNotify();
  const openMission = useCallback(
    (missionId: string) => navigation.navigate('Mission', { missionId }),
    [navigation],
  );

  function openNewMission(): void {
    const limitMessage = overMissionLimit(missions.items);
    if (limitMessage) notify(limitMessage);
    else navigation.navigate('NewMission');
  }

  return (
    <ViewTicker>
      <Page title="Missions">
        <RecordList
          heading="Lander clocks"
          subtitle="Sols as each mission publishes them."
          noun="mission"
          records={missions}
          header={<TravelNotice />}
          renderCard={(mission) => <MissionCard mission={mission} onOpen={openMission} />}
          empty={{
            picture: <Planet planet="mars" sizePt={104} />,
            title: 'No missions yet — add a lander clock',
            message: 'Follow one of nine real Mars landers, or land your own on any planet.',
            addLabel: 'Add a mission',
          }}
          onAdd={openNewMission}
          addTestID="mission-add"
        />
      </Page>
    </ViewTicker>
  );
}
