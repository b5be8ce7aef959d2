import { useNotify } from '@/contexts/notices';
import { useServices } from '@/contexts/services';
import type { SessionCommand, SessionPlan } from '@/models/session';
import { messageOf } from '@/services/refusal';

export const START_FAILURE_MESSAGE = 'The session could not be saved, so it did not start.';

export interface SessionActions {
  /** Rejects if the session cannot be stored. */
  startSession: (plan: SessionPlan, replacesId?: string) => Promise<void>;
  /** Like `startSession`, but reports a failure in the snackbar. */
  tryStartSession: (plan: SessionPlan, replacesId?: string) => void;
  /** Reports a failure in the snackbar. */
  trySendCommand: (command: SessionCommand) => void;
}

export function useSessionActions(): SessionActions {
  const { sessionRunner } = useServices();
  const notify = useNotify();

  function startSession(plan: SessionPlan, replacesId?: string): Promise<void> {
    const started = sessionRunner.start(plan, replacesId);
    // Notifee keeps one permission callback on Android, so requests must not overlap.
    if (!sessionRunner.state.getState().isAskingPermission) void sessionRunner.askPermission();
    return started;
  }

  return {
    startSession,
    tryStartSession(plan, replacesId) {
      startSession(plan, replacesId).catch((error: unknown) =>
        notify(messageOf(error, START_FAILURE_MESSAGE)),
      );
    },
    trySendCommand(command) {
      sessionRunner
        .send(command)
        .catch(() => notify('That could not be saved, so the session is unchanged.'));
    },
  };
}
