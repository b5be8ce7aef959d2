import { useState } from 'react';
import { useActiveSession } from '@/contexts/session';
import { isLongSession, type Session, type SessionPlan } from '@/models/session';

export interface StartConfirmation {
  plan: SessionPlan;
  replacedSession: Session | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** `requestStart` calls `onStart` immediately unless `plan` exceeds 24 h or replaces a session. */
export function useStartConfirmation(onStart: (plan: SessionPlan, replacesId?: string) => void): {
  requestStart: (plan: SessionPlan) => void;
  confirmation: StartConfirmation | null;
} {
  const activeSession = useActiveSession();
  const [pendingPlan, setPendingPlan] = useState<SessionPlan | null>(null);
  const needsConfirmation = (plan: SessionPlan): boolean =>
    activeSession !== null || isLongSession(plan);

  // The session to be replaced can finish while the dialog is open.
  if (pendingPlan && !needsConfirmation(pendingPlan)) setPendingPlan(null);

  return {
    requestStart: (plan) => (needsConfirmation(plan) ? setPendingPlan(plan) : onStart(plan)),
    confirmation: pendingPlan && {
      plan: pendingPlan,
      replacedSession: activeSession,
      onConfirm() {
        setPendingPlan(null);
        onStart(pendingPlan, activeSession?.id);
      },
      onCancel: () => setPendingPlan(null),
    },
  };
}
