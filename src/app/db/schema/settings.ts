import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BLOCKER_FAILURES, ONBOARDING_STEPS } from '../../lib/domain';
import { BANK_CAP_MINUTES, DAILY_EARN_CAP_RANGE, DEFAULT_DAILY_EARN_CAP } from '../../lib/limits';
import { isInRange, isOneOf } from '../constraints';

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    blockingAuthorized: integer('blocking_authorized', { mode: 'boolean' })
      .notNull()
      .default(false),
    blockerFailure: text('blocker_failure', { enum: BLOCKER_FAILURES }),
    selectionData: text('selection_data'),
    appCount: integer('app_count').notNull().default(0),
    categoryCount: integer('category_count').notNull().default(0),
    webDomainCount: integer('web_domain_count').notNull().default(0),
    selectionCount: integer('selection_count')
      .notNull()
      .generatedAlwaysAs(sql`app_count + category_count + web_domain_count`),
    dailyEarnCap: integer('daily_earn_cap').notNull().default(DEFAULT_DAILY_EARN_CAP),
    bankCap: integer('bank_cap').notNull().default(BANK_CAP_MINUTES),
    notificationsOn: integer('notifications_on', { mode: 'boolean' }).notNull().default(true),
    onboardingStep: text('onboarding_step', { enum: ONBOARDING_STEPS }).notNull().default('intro'),
    onboardingDone: integer('onboarding_done', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    check('settings_single_row', sql`${table.id} = 1`),
    check('settings_blocker_failure', isOneOf(table.blockerFailure, BLOCKER_FAILURES)),
    check(
      'settings_selection',
      sql`(${table.selectionData} is null) = (${table.selectionCount} = 0)`,
    ),
    check('settings_daily_earn_cap', isInRange(table.dailyEarnCap, DAILY_EARN_CAP_RANGE)),
    check('settings_bank_cap', sql`${table.bankCap} = ${BANK_CAP_MINUTES}`.inlineParams()),
    check('settings_onboarding_step', isOneOf(table.onboardingStep, ONBOARDING_STEPS)),
  ],
);
