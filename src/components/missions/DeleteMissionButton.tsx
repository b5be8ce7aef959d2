import { StackActions, useNavigationState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useServices } from '@/contexts/services';
import { formatSite } from '@/format/mission';
import type { FormExit } from '@/hooks/useFormExit';
import type { Mission } from '@/models/mission';
import { RoundButton } from '../controls/RoundButton';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface Props {
  mission: Mission;
  exit: FormExit;
}

/** An app bar action that confirms, deletes `mission` and pops every route that shows it. */
export function DeleteMissionButton({ mission, exit }: Props): ReactElement {
  const { missions } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const missionRouteCount = useNavigationState(
    ({ routes }) => routes.filter(({ params }) => params && 'missionId' in params).length,
  );

  function deleteMission(): void {
    setIsConfirming(false);
    void exit.leaveAfter(
      () => missions.remove(mission.id),
      'The mission could not be deleted. Try again.',
      StackActions.pop(missionRouteCount),
    );
  }

  return (
    <>
      <RoundButton
        icon="delete-outline"
        label="Delete mission"
        tone="onDark"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this mission?"
          message="This cannot be undone."
          keyValue={{ value: mission.name, caption: formatSite(mission) }}
          confirmLabel="Delete"
          isDestructive
          onCancel={() => setIsConfirming(false)}
          onConfirm={deleteMission}
        />
      )}
    </>
  );
}
