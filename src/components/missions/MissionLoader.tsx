import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import { useMissions } from '@/hooks/useMissions';
import type { Mission } from '@/models/mission';
import { Icon } from '../controls/Icon';
import { Page } from '../layouts/Page';
import { ScrollBody } from '../layouts/ScrollBody';
import { EmptyState } from '../lists/EmptyState';
import { LoadingIndicator } from '../lists/LoadingIndicator';
import { StorageFailure } from '../lists/StorageFailure';

interface Props {
  missionId: string;
  children: (mission: Mission) => ReactElement;
}

/** Renders `children` with the stored mission, or the loading, failed or not-found state. */
export function MissionLoader({ missionId, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { status, items, failure, retry } = useMissions();
  const storedMission = items.find(({ id }) => id === missionId);
  // A deleted mission stays rendered during the screen's exit transition.
  const [mission, setMission] = useState(storedMission);
  if (storedMission && storedMission !== mission) setMission(storedMission);

  if (mission?.id === missionId) return children(mission);
  return (
    <Page title="Mission">
      <ScrollBody>
        {status === 'loading' && <LoadingIndicator />}
        {failure !== null && <StorageFailure message={failure} onRetry={retry} />}
        {status === 'ready' && (
          <EmptyState
            picture={<Icon name="satellite-uplink" size={64} color={SKY.sunlight} />}
            title="Mission not found"
            message="It may have been deleted."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
