import type { NavigationContainerRef } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { useCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';

import { useAppContext } from './useAppContext';
import { hasWorkInProgress, type StackParams } from '../routes';

/**
 * Hermes caches the time zone for the life of the runtime, so after travel `Date` would keep the old
 * day boundaries. The reload waits until it interrupts no run, draft or action.
 */
export function useTimeZoneReload(navigation: NavigationContainerRef<StackParams> | null): void {
  const { runTask } = useAppContext();
  const [{ timeZone }] = useCalendars();
  const [launchTimeZone] = useState(timeZone);

  useEffect(() => {
    if (!navigation || timeZone === launchTimeZone) return undefined;

    function reloadIfIdle(): void {
      if (hasWorkInProgress(navigation?.getCurrentRoute()?.name)) return;
      void runTask(() => reloadAppAsync(`Time zone changed from ${launchTimeZone} to ${timeZone}`));
    }

    reloadIfIdle();
    return navigation.addListener('state', reloadIfIdle);
  }, [navigation, timeZone, launchTimeZone, runTask]);
}
