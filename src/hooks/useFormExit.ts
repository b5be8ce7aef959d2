import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { messageOf } from '@/services/refusal';

export interface FormExit {
  /**
   * Runs `work` and ignores further calls while it is pending. On success it dispatches
   * `exitAction`, which defaults to going back.
   */
  leaveAfter: (
    work: () => Promise<unknown>,
    failureMessage: string,
    exitAction?: NavigationAction,
  ) => Promise<void>;
  isBusy: boolean;
  failure: string | null;
  cancel: () => void;
  /** Set while the user is asked whether to drop their changes. */
  question: { discard: () => void; stay: () => void } | null;
}

/** Blocks navigation away from a form while `hasChanges` is true, until the user confirms. */
export function useFormExit(hasChanges: boolean): FormExit {
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [allowedAction, setAllowedAction] = useState<NavigationAction | null>(null);
  // `isBusy` updates on the next render, too late to ignore the second tap of a double tap.
  const isBusyRef = useRef(false);

  usePreventRemove(hasChanges && allowedAction === null, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  useEffect(() => {
    if (allowedAction) navigation.dispatch(allowedAction);
  }, [allowedAction, navigation]);

  return {
    async leaveAfter(work, failureMessage, exitAction = CommonActions.goBack()) {
      if (isBusyRef.current) return;
      isBusyRef.current = true;
      setIsBusy(true);
      setFailure(null);
      try {
        await work();
        setAllowedAction(exitAction);
      } catch (error) {
        isBusyRef.current = false;
        setIsBusy(false);
        setFailure(messageOf(error, failureMessage));
      }
    },
    isBusy,
    failure,
    cancel: () => navigation.goBack(),
    question: blockedAction && {
      discard: () => navigation.dispatch(blockedAction),
      stay: () => setBlockedAction(null),
    },
  };
}
