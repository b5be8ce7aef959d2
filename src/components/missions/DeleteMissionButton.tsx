import { StackActions, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '@/contexts/services';
import { formatSite } from '@/format/mission';
import type { FormExit } from '@/hooks/useFormExit';
import type { Mission } from '@/models/mission';
import { DeleteButton } from '../modals/DeleteButton';

interface Props {
  mission: Mission;
  exit: FormExit;
}

/** An app bar action that confirms, deletes `mission` and pops every route that shows it. */
export function DeleteMissionButton({ mission, exit }: Props): ReactElement {
  const { missions } = useServices();
  const missionRouteCount = useNavigationState(
    ({ routes }) => routes.filter(({ params }) => params && 'missionId' in params).length,
  );

  function deleteMission(): void {
    void exit.leaveAfter(
      () => missions.remove(mission.id),
      'The mission could not be deleted. Try again.',
      StackActions.pop(missionRouteCount),
    );
  }

  return (
    <DeleteButton
      noun="mission"
      message="This cannot be undone."
      keyValue={{ value: mission.name, caption: formatSite(mission) }}
      onDelete={deleteMission}
    />
  );
}
