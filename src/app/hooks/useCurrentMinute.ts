import { useFocusEffect } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useState } from 'react';

import { useAppContext } from './useAppContext';
import type { ListenerHandle } from '../services/ListenerHandle';

/** Returns the device time, renewed each minute while the screen is visible. */
export function useCurrentMinute(): number {
  const { clock, lifecycle } = useAppContext().services;
  const [now, setNow] = useState(() => clock.getTime());

  useFocusEffect(
    useCallback(() => {
      let timer: ListenerHandle | null = null;

      function updateTime(): void {
        timer?.remove();
        if (!lifecycle.isForeground()) return;
        setNow(clock.getTime());
        timer = clock.scheduleAt(clock.getTime() + millisecondsInMinute, updateTime);
      }

      updateTime();
      const subscription = lifecycle.addChangeListener(updateTime);
      return () => {
        subscription.remove();
        timer?.remove();
      };
    }, [clock, lifecycle]),
  );

  return now;
}
