import type { RunTracker } from '../../hooks/run/RunTracker';
import type { MissionRun } from '../../lib/domain';

export interface RunProps {
  run: MissionRun;
  tracker: RunTracker;
}
