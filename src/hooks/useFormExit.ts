import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { messageOf } from '@/services/refusal';

export interface FormExit {
  /** Runs a save or a delete once, however often it is pressed, and leaves if it succeeds. */
  leaveAfter: (work: () => Promise<unknown>, failureMessage: string) => Promise<void>;
  isBusy: boolean;
  failure: string | null;
  cancel: () => void;
  /** Set while the user is asked whether to drop their changes. */
  question: { discard: () => void; stay: () => void } | null;
}

/** The ways out of a form: none of them loses what was typed without asking. */
export function useFormExit(hasChanges: boolean): FormExit {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'editing' | 'working' | 'done'>('editing');
  const [failure, setFailure] = useState<string | null>(null);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  // State changes too late to stop the second tap of a double tap.
  const isWorking = useRef(false);

  usePreventRemove(hasChanges && phase !== 'done', ({ data }) => setHeldAction(data.action));
  useEffect(() => {
    if (phase === 'done') navigation.goBack();
  }, [phase, navigation]);

  return {
    async leaveAfter(work, failureMessage) {
      if (isWorking.current) return;
      isWorking.current = true;
      setPhase('working');
      setFailure(null);
      try {
        await work();
        setPhase('done');
      } catch (error) {
        isWorking.current = false;
        setPhase('editing');
        setFailure(messageOf(error, failureMessage));
      }
    },
    isBusy: phase !== 'editing',
    failure,
    cancel: () => navigation.goBack(),
    question: heldAction && {
      discard: () => navigation.dispatch(heldAction),
      stay: () => setHeldAction(null),
    },
  };
}
