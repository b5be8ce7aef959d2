import type { ReactElement } from 'react';
import { MissionDetails } from '@/components/missions/MissionDetails';
import { MissionLoader } from '@/components/missions/MissionLoader';
import { useChangeSettings } from '@/contexts/settings';
import type { Mission } from '@/models/mission';
import type { ScreenProps } from '../routes';

export function MissionScreen({ route, navigation }: ScreenProps<'Mission'>): ReactElement {
  const { missionId } = route.params;
  const changeSettings = useChangeSettings();

  function showOnClock({ planet, longitudeDeg }: Mission): void {
    changeSettings({ selectedPlanet: planet, longitudesDeg: { [planet]: longitudeDeg } });
    // The empty params make `SkyPage` scroll to the top. A `planet` would also end time travel.
    navigation.popTo('Clock', {});
  }

  return (
    <MissionLoader missionId={missionId}>
      {(mission) => (
        <MissionDetails
          mission={mission}
          onEdit={() => navigation.navigate('EditMission', { missionId })}
          onShowOnClock={() => showOnClock(mission)}
        />
      )}
    </MissionLoader>
  );
}
