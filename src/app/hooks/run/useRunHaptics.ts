import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';

import type { RunTracker } from './RunTracker';
import type { MissionRun } from '../../lib/domain';
import { isTargetReached } from '../../lib/missionRun';

export function useRunHaptics(run: MissionRun, tracker: RunTracker): void {
  useEffect(
    () =>
      tracker.store.subscribe((state, previous) => {
        if (isTargetReached(run, state) && !isTargetReached(run, previous)) {
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        } else if (state.repsDone !== previous.repsDone) {
          void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
        }
      }),
    [run, tracker],
  );
}
