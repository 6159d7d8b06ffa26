import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { CHALLENGE_IDS, ENROLLMENT_STATUSES } from '../../lib/domain';
import { isOneOf } from '../constraints';

export const challengeEnrollments = sqliteTable(
  'challenge_enrollments',
  {
    id: text('id').primaryKey(),
    challengeId: text('challenge_id', { enum: CHALLENGE_IDS }).notNull(),
    joinedAt: integer('joined_at').notNull(),
    deadline: integer('deadline').notNull(),
    progress: integer('progress').notNull(),
    status: text('status', { enum: ENROLLMENT_STATUSES }).notNull(),
    endedAt: integer('ended_at'),
    minutesAwarded: integer('minutes_awarded').notNull(),
  },
  (table) => [
    check('challenge_enrollments_status', isOneOf(table.status, ENROLLMENT_STATUSES)),
    check(
      'challenge_enrollments_ended',
      sql`(${table.status} = 'active') = (${table.endedAt} is null)`,
    ),
    check('challenge_enrollments_deadline', sql`${table.deadline} > ${table.joinedAt}`),
    check('challenge_enrollments_progress', sql`${table.progress} >= 0`),
    index('challenge_enrollments_by_ended_at').on(table.endedAt),
    uniqueIndex('challenge_enrollments_one_active')
      .on(table.challengeId)
      .where(sql`${table.status} = 'active'`),
  ],
);
