import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAppNavigation } from './useAppNavigation';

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
