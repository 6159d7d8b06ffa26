import { eq, sql } from 'drizzle-orm';

import type { Database } from './database';
import { listRecentDays, type DayStats } from '../lib/stats';
import { ledgerEntries } from './schema/bank';
import { missionRuns } from './schema/missions';

/** JavaScript supplies the day boundaries, because SQLite does not know the device's time zone rules. */
export async function listDayStats(
  db: Database,
  now: number,
  dayCount: number,
): Promise<DayStats[]> {
  const { at, delta, reason } = ledgerEntries;
  const { status, endedAt } = missionRuns;
  const dayRows = listRecentDays(now, dayCount).map((day) => sql`(${day.start}, ${day.end})`);

  const rows = await db.values<[number, number, number, number]>(sql`
    with days (day_start, day_end) as (values ${sql.join(dayRows, sql`, `)})
    select
      day_start,
      coalesce(sum(${delta}) filter (where ${reason} <> 'spend'), 0),
      count(*) filter (where ${reason} = 'spend'),
      (select count(*) from ${missionRuns}
        where ${status} = 'completed' and ${endedAt} >= day_start and ${endedAt} < day_end)
    from days
    left join ${ledgerEntries} on ${at} >= day_start and ${at} < day_end
    group by day_start
    order by day_start`);

  return rows.map(([dayStart, earnedMinutes, spentMinutes, missionCount]) => ({
    dayStart,
    earnedMinutes,
    spentMinutes,
    missionCount,
  }));
}

export async function hasCompletedRun(db: Database): Promise<boolean> {
  const rows = await db
    .select({ endedAt: missionRuns.endedAt })
    .from(missionRuns)
    .where(eq(missionRuns.status, 'completed'))
    .limit(1);
  return rows.length > 0;
}
