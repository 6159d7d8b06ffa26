import { and, between, desc, eq, gt, sql } from 'drizzle-orm';

import type { Database } from './database';
import { defineQuery } from './preparedQueries';
import { getLocalDayNumber } from '../lib/calendar';
import { streakDays } from './schema/missions';

type StreakDay = typeof streakDays.$inferSelect;

const getLastDayQuery = defineQuery((db) =>
  db
    .select()
    .from(streakDays)
    .where(between(streakDays.dayNumber, sql.placeholder('yesterday'), sql.placeholder('today')))
    .orderBy(desc(streakDays.dayNumber))
    .limit(1),
);

async function findTodayOrYesterday(db: Database, today: number): Promise<StreakDay | null> {
  const [day] = await getLastDayQuery(db).all({ yesterday: today - 1, today });
  return day ?? null;
}

export async function getStreakDayCount(db: Database, now: number): Promise<number> {
  const lastDay = await findTodayOrYesterday(db, getLocalDayNumber(now));
  return lastDay ? lastDay.dayNumber - lastDay.firstDayNumber + 1 : 0;
}

/** A run keeps the local date on which it was completed, so later travel cannot break a streak. */
export async function recordStreakDay(tx: Database, completedAt: number): Promise<void> {
  const dayNumber = getLocalDayNumber(completedAt);
  const lastDay = await findTodayOrYesterday(tx, dayNumber);
  if (lastDay?.dayNumber === dayNumber) return;

  const firstDayNumber = lastDay?.firstDayNumber ?? dayNumber;
  await tx.insert(streakDays).values({ dayNumber, firstDayNumber });
  // After a move to an earlier date, this day can join a streak that starts on the next one.
  await tx
    .update(streakDays)
    .set({ firstDayNumber })
    .where(and(gt(streakDays.dayNumber, dayNumber), eq(streakDays.firstDayNumber, dayNumber + 1)));
}
