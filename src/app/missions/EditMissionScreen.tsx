import type { ReactElement } from 'react';
import { MissionForm } from '@/components/missions/MissionForm';
import { MissionLoader } from '@/components/missions/MissionLoader';
import type { ScreenProps } from '../routes';

export function EditMissionScreen({ route }: ScreenProps<'EditMission'>): ReactElement {
  return (
    <MissionLoader missionId={route.params.missionId}>
      {(mission) => <MissionForm key={mission.id} mission={mission} />}
    </MissionLoader>
  );
}
