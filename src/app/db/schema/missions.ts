import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
  type CheckBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import {
  MISSION_CATEGORIES,
  MISSION_TYPES,
  RUN_STATUSES,
  type MissionDefinition,
} from '../../lib/domain';
import {
  NAME_LENGTH_RANGE,
  REWARD_MINUTES_RANGE,
  TARGET_REPS_RANGE,
  TARGET_SECONDS_RANGE,
} from '../../lib/limits';
import { isInRange, isOneOf } from '../constraints';

const definitionColumns = {
  name: text('name').notNull(),
  category: text('category', { enum: MISSION_CATEGORIES }).notNull(),
  type: text('type', { enum: MISSION_TYPES }).notNull(),
  targetSeconds: integer('target_seconds'),
  targetReps: integer('target_reps'),
  rewardMinutes: integer('reward_minutes').notNull(),
  instructions: text('instructions'),
};

function createDefinitionChecks(
  prefix: string,
  table: Record<keyof MissionDefinition, SQLiteColumn>,
): CheckBuilder[] {
  return [
    check(`${prefix}_name`, isInRange(sql`length(${table.name})`, NAME_LENGTH_RANGE)),
    check(`${prefix}_category`, isOneOf(table.category, MISSION_CATEGORIES)),
    check(`${prefix}_type`, isOneOf(table.type, MISSION_TYPES)),
    check(`${prefix}_timed`, sql`(${table.type} = 'timed') = (${table.targetSeconds} is not null)`),
    check(`${prefix}_reps`, sql`(${table.type} = 'reps') = (${table.targetReps} is not null)`),
    check(`${prefix}_target_seconds`, isInRange(table.targetSeconds, TARGET_SECONDS_RANGE)),
    check(`${prefix}_target_reps`, isInRange(table.targetReps, TARGET_REPS_RANGE)),
    check(`${prefix}_reward`, isInRange(table.rewardMinutes, REWARD_MINUTES_RANGE)),
  ];
}

export const missions = sqliteTable(
  'missions',
  {
    id: text('id').primaryKey(),
    ...definitionColumns,
    templateId: text('template_id'),
    templateMissionId: text('template_mission_id'),
    createdAt: integer('created_at').notNull(),
    deletedAt: integer('deleted_at'),
    lastRunAt: integer('last_run_at'),
  },
  (table) => [
    ...createDefinitionChecks('missions', table),
    index('missions_by_deleted_at').on(table.deletedAt),
    uniqueIndex('missions_one_template_copy')
      .on(table.templateMissionId)
      .where(sql`${table.deletedAt} is null`),
  ],
);

export const missionRuns = sqliteTable(
  'mission_runs',
  {
    id: text('id').primaryKey(),
    missionId: text('mission_id')
      .notNull()
      .references(() => missions.id),
    ...definitionColumns,
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at'),
    latestDeviceTime: integer('latest_device_time').notNull(),
    status: text('status', { enum: RUN_STATUSES }).notNull(),
    repsDone: integer('reps_done'),
    activeSeconds: integer('active_seconds').notNull(),
    minutesAwarded: integer('minutes_awarded').notNull(),
  },
  (table) => [
    ...createDefinitionChecks('mission_runs', table),
    check('mission_runs_status', isOneOf(table.status, RUN_STATUSES)),
    check('mission_runs_ended', sql`(${table.status} = 'running') = (${table.endedAt} is null)`),
    check('mission_runs_progress', sql`${table.activeSeconds} >= 0 and ${table.repsDone} >= 0`),
    check(
      'mission_runs_awarded',
      sql`${table.minutesAwarded} between 0 and ${table.rewardMinutes}`,
    ),
    index('mission_runs_by_status').on(table.status, table.endedAt),
    uniqueIndex('mission_runs_one_running')
      .on(table.status)
      .where(sql`${table.status} = 'running'`),
  ],
);

/** One row per local date with a completed run, so that reading the streak never scans it. */
export const streakDays = sqliteTable('streak_days', {
  dayNumber: integer('day_number').primaryKey(),
  firstDayNumber: integer('first_day_number').notNull(),
});
