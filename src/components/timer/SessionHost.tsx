import type { ReactElement } from 'react';
import { useSessionActions } from '@/hooks/useSessionActions';
import {
  useFinishedSession,
  useSessionSync,
  useSessionWakeLock,
} from '@/hooks/useSessionLifecycle';
import { FinishDialog } from './FinishDialog';

/** Runs the session's lifecycle and shows the finish dialog on any tab. Mount it once. */
export function SessionHost(): ReactElement | null {
  useSessionSync();
  useSessionWakeLock();
  const { finishedSession, dismissFinish } = useFinishedSession();
  const { tryStartSession } = useSessionActions();

  return (
    finishedSession && (
      <FinishDialog
        session={finishedSession}
        onDismiss={dismissFinish}
        onRestart={() => {
          dismissFinish();
          tryStartSession(finishedSession);
        }}
      />
    )
  );
}
