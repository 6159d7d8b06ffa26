import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppContext } from './useAppContext';
import { reportFailure } from './useOperation';
import { syncAppState } from '../actions/syncAppState';
import type { Snapshot } from '../db/snapshot';
import { getLocalDay } from '../lib/calendar';
import type { ListenerHandle } from '../services/ListenerHandle';

function getNextSyncTime({ activeEnrollments }: Snapshot, now: number): number {
  const deadlines = activeEnrollments.map((enrollment) => enrollment.deadline);
  return Math.min(getLocalDay(now).end, ...deadlines.filter((deadline) => deadline > now));
}

/** Syncs at launch, on foreground, on a Blocker event, at midnight and at each challenge deadline. */
export function useAppSync(): void {
  const { services, store, runAction } = useAppContext();
  // `t` changes with the language, which republishes the shield's text.
  const { t } = useTranslation();

  useEffect(() => {
    const { blocker, clock, lifecycle } = services;
    let timer: ListenerHandle | null = null;
    let isSyncQueued = false;

    function scheduleNextSync(): void {
      timer?.remove();
      if (!lifecycle.isForeground()) return;
      timer = clock.scheduleAt(getNextSyncTime(store.getState(), clock.getTime()), requestSync);
    }

    // One queued sync serves every event that arrives before it starts.
    function requestSync(): void {
      scheduleNextSync();
      if (isSyncQueued) return;
      isSyncQueued = true;
      runAction((deps) => {
        isSyncQueued = false;
        return syncAppState(deps);
      }).catch((error: unknown) => reportFailure(t, error, requestSync));
    }

    const subscriptions = [
      blocker.addChangeListener(requestSync),
      lifecycle.addChangeListener(() =>
        lifecycle.isForeground() ? requestSync() : timer?.remove(),
      ),
      {
        remove: store.subscribe((snapshot, previous) => {
          if (snapshot.activeEnrollments !== previous.activeEnrollments) scheduleNextSync();
        }),
      },
    ];
    requestSync();

    return () => {
      for (const subscription of subscriptions) subscription.remove();
      timer?.remove();
    };
  }, [services, store, runAction, t]);
}
