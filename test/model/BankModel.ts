import assert from 'node:assert/strict';

import type { Rows } from './ModelDatabase';
import type { MonitorReport } from '../../src/app/services/Blocker';
import { getDayNumber, getTimeZone } from '../support/timeZone';

// The model restates the rules instead of importing them, so that it cannot share their defects.
export const BANK_CAP = 120;
const CHALLENGES: Record<
  string,
  { category?: string; count: number; days: number; bonus: number }
> = {
  any3In1: { count: 3, days: 1, bonus: 8 },
  movement3In2: { category: 'movement', count: 3, days: 2, bonus: 10 },
  movement5In3: { category: 'movement', count: 5, days: 3, bonus: 20 },
  reset4In2: { category: 'reset', count: 4, days: 2, bonus: 12 },
};

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/**
 * What the bank must hold. A crash leaves it open whether an action took effect, so the model reads
 * only that from the database (a run completed, a challenge was joined) and derives every minute
 * itself, from the rules and from the usage that the device recorded.
 */
export class BankModel {
  credits: { ref_id: string; reason: string; delta: number; at: number }[] = [];
  readonly earnedMinutesByRunId = new Map<string, number>();
  readonly enrollments = new Map<string, any>();
  readonly monitors = new Map<string, { sessionId: string; minuteCount: number }>();
  /** Monitors from before a reset, whose minutes must not be charged. */
  readonly orphanedMonitorIds = new Set<string>();
  private readonly missionDayNumbers = new Set<number>();

  getBalance() {
    const usedMinutes = sum([...this.monitors.values()].map((monitor) => monitor.minuteCount));
    return sum(this.credits.map((credit) => credit.delta)) - usedMinutes;
  }

  getEarnedMinutes(time: number) {
    const dayNumber = getLocalDayNumber(time);
    const credits = this.credits.filter((credit) => getLocalDayNumber(credit.at) === dayNumber);
    return sum(credits.map((credit) => credit.delta));
  }

  getStreakDayCount(time: number) {
    const today = getLocalDayNumber(time);
    const lastDay = this.missionDayNumbers.has(today) ? today : today - 1;
    let dayCount = 0;
    while (this.missionDayNumbers.has(lastDay - dayCount)) dayCount++;
    return dayCount;
  }

  recordUsage(reports: MonitorReport[]) {
    for (const { monitorId, sessionId, entries } of reports) {
      if (this.orphanedMonitorIds.has(monitorId)) continue;
      this.monitors.set(monitorId, { sessionId, minuteCount: entries.length });
    }
  }

  /** `latestTime` is the latest device time since the step began. */
  recordEnrollment(row: Rows['enrollments'][number], latestTime: number) {
    const known = this.enrollments.get(row.id);
    if (known?.status === 'active' && row.status === 'failed') {
      assert.ok(latestTime >= known.deadline, `${row.id} failed before its deadline`);
      Object.assign(known, { status: 'failed', ended_at: known.deadline });
    }
    if (known) return;

    const windowDays = getLocalDayNumber(row.deadline) - getLocalDayNumber(row.joined_at);
    assert.equal(windowDays, CHALLENGES[row.challenge_id]!.days, `Window of ${row.id}`);
    const isDuplicate = this.listActiveEnrollments().some(
      (enrollment) => enrollment.challenge_id === row.challenge_id,
    );
    assert.ok(!isDuplicate, `${row.challenge_id} was joined while active`);
    const initialFields = { status: 'active', progress: 0, ended_at: null, minutes_awarded: 0 };
    this.enrollments.set(row.id, { ...row, ...initialFields });
  }

  completeRun(run: Rows['runs'][number], dailyCap: number) {
    const at = run.ended_at;
    const addCredit = (ref_id: string, reason: string, rewardMinutes: number) => {
      const delta = Math.min(rewardMinutes, dailyCap - this.getEarnedMinutes(at));
      if (delta <= 0) return 0;
      const earnedMinutes = Math.min(delta, BANK_CAP - this.getBalance());
      this.credits.push({ ref_id, reason, delta, at });
      if (earnedMinutes < delta) {
        this.credits.push({ ref_id, reason: 'cap_trim', delta: earnedMinutes - delta, at });
      }
      return earnedMinutes;
    };

    this.earnedMinutesByRunId.set(run.id, addCredit(run.id, 'mission', run.reward_minutes));
    this.missionDayNumbers.add(getLocalDayNumber(at));
    for (const enrollment of this.listActiveEnrollments()) {
      const { category = run.category, count, bonus } = CHALLENGES[enrollment.challenge_id]!;
      const isInWindow = at >= enrollment.joined_at && at < enrollment.deadline;
      if (category !== run.category || !isInWindow) continue;

      enrollment.progress++;
      if (enrollment.progress < count) continue;
      const minutes_awarded = addCredit(enrollment.id, 'challenge_bonus', bonus);
      Object.assign(enrollment, { status: 'completed', ended_at: at, minutes_awarded });
    }
  }

  reset() {
    for (const monitorId of this.monitors.keys()) this.orphanedMonitorIds.add(monitorId);
    this.credits = [];
    this.earnedMinutesByRunId.clear();
    this.enrollments.clear();
    this.monitors.clear();
    this.missionDayNumbers.clear();
  }

  private listActiveEnrollments() {
    return [...this.enrollments.values()]
      .filter((enrollment) => enrollment.status === 'active')
      .sort((first, second) => first.deadline - second.deadline);
  }
}

export function getLocalDayNumber(time: number) {
  return getDayNumber(time, getTimeZone());
}
