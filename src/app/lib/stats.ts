import { getLocalDay, type TimeInterval } from './calendar';

export const STATS_RANGES = [7, 30] as const;
export type StatsRange = (typeof STATS_RANGES)[number];

export interface DayStats {
  dayStart: number;
  earnedMinutes: number;
  spentMinutes: number;
  missionCount: number;
}

export type StatsTotals = Omit<DayStats, 'dayStart'>;

/** Returns the local days that end with the day of `now`, oldest first. */
export function listRecentDays(now: number, dayCount: number): TimeInterval[] {
  const days: TimeInterval[] = [];
  let time = now;
  while (days.length < dayCount) {
    const day = getLocalDay(time);
    days.unshift(day);
    time = day.start - 1;
  }
  return days;
}

export function sumDayStats(days: DayStats[]): StatsTotals {
  const sumField = (field: keyof StatsTotals): number =>
    days.reduce((sum, day) => sum + day[field], 0);
  return {
    earnedMinutes: sumField('earnedMinutes'),
    spentMinutes: sumField('spentMinutes'),
    missionCount: sumField('missionCount'),
  };
}

/** Returns three evenly spaced round values from 0, the last of which is at least `maxMinutes`. */
export function calculateAxisTicks(maxMinutes: number): [number, number, number] {
  const unit = maxMinutes > 60 ? 15 : 5;
  const step = Math.max(1, Math.ceil(maxMinutes / 2 / unit)) * unit;
  return [0, step, step * 2];
}
