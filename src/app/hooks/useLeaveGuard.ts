import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from './useAppNavigation';
import { useConfirmation, type Confirmation } from './useConfirmation';

interface ScreenExit {
  /** Runs a navigation that the guard lets through. */
  leave: (navigate: () => void) => void;
  isLeaving: () => boolean;
}

export function useScreenExit(): ScreenExit {
  const isLeaving = useRef(false);
  return {
    leave(navigate) {
      // A second navigation, from a repeated tap or a late Retry, would close the screen below.
      if (isLeaving.current) return;
      isLeaving.current = true;
      navigate();
    },
    isLeaving: () => isLeaving.current,
  };
}

/** While `isGuarded`, a back button or gesture calls `onLeaveAttempt` instead of closing the screen. */
export function useLeaveGuard(
  exit: ScreenExit,
  isGuarded: boolean,
  onLeaveAttempt: () => void,
): void {
  const navigation = useAppNavigation();
  usePreventRemove(isGuarded, ({ data }) => {
    if (exit.isLeaving()) navigation.dispatch(data.action);
    else onLeaveAttempt();
  });
}

/** Asks before unsaved changes are lost. */
export function useDiscardGuard(exit: ScreenExit, hasChanges: boolean): Confirmation {
  const navigation = useAppNavigation();
  const confirmation = useConfirmation(() => exit.leave(navigation.goBack));
  useLeaveGuard(exit, hasChanges, () => {
    Keyboard.dismiss();
    confirmation.open();
  });
  return confirmation;
}
