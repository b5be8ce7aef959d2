import type { ReactElement } from 'react';
import { ViewTicker } from '@/contexts/screenTickers';
import { useMsUntilFaceSecond } from '@/hooks/useClock';
import { useFormExit } from '@/hooks/useFormExit';
import { useTimeFormat } from '@/hooks/useMissions';
import type { Mission } from '@/models/mission';
import { missionClock } from '@/models/sols';
import { ActionButton } from '../controls/ActionButton';
import { RoundButton } from '../controls/RoundButton';
import { AccuracyBanner } from '../layouts/AccuracyBanner';
import { Banner } from '../layouts/Banner';
import { SkyPage } from '../layouts/SkyPage';
import { DeleteMissionButton } from './DeleteMissionButton';
import { MissionReadout } from './MissionReadout';
import { MissionSky } from './MissionSky';
import { PinButton } from './PinButton';
import { SolLookup } from './SolLookup';
import { TravelNotice } from './TravelNotice';

interface Props {
  mission: Mission;
  onEdit: () => void;
  onShowOnClock: () => void;
}

export function MissionDetails({ mission, onEdit, onShowOnClock }: Props): ReactElement {
  const exit = useFormExit(false);
  const timeFormat = useTimeFormat();
  const clock = missionClock(mission);
  const msUntilChange = useMsUntilFaceSecond({ ...timeFormat, ...clock });

  return (
    <ViewTicker msUntilChange={msUntilChange}>
      <SkyPage
        title="Mission"
        actions={
          <>
            <PinButton mission={mission} tone="onDark" />
            <RoundButton
              icon="pencil-outline"
              label="Edit mission"
              tone="onDark"
              onPress={onEdit}
            />
            <DeleteMissionButton mission={mission} exit={exit} />
          </>
        }
        sky={<MissionSky mission={mission} />}
      >
        {exit.failure !== null && <Banner tone="error" message={exit.failure} />}
        <TravelNotice />
        <AccuracyBanner />
        <MissionReadout mission={mission} />
        <SolLookup clock={clock} />
        <ActionButton
          tone="outlined"
          icon="clock-outline"
          label="Show on clock"
          onPress={onShowOnClock}
        />
      </SkyPage>
    </ViewTicker>
  );
}
