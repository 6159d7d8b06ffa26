import type { Database } from './database';
import { requireSingleRow } from './defaultRows';
import { defineQuery } from './preparedQueries';
import type { Selection, Settings } from '../lib/domain';
import { settings } from './schema/settings';

const EMPTY_SELECTION = { selectionData: null, appCount: 0, categoryCount: 0, webDomainCount: 0 };

const getSettingsQuery = defineQuery((db) => db.select().from(settings));

export async function getSettings(db: Database): Promise<Settings> {
  const row = requireSingleRow(await getSettingsQuery(db).all(), 'settings');
  const { selectionData, appCount, categoryCount, webDomainCount } = row;
  return {
    blockingAuthorized: row.blockingAuthorized,
    blockerFailure: row.blockerFailure,
    selection:
      selectionData === null ? null : { selectionData, appCount, categoryCount, webDomainCount },
    dailyEarnCap: row.dailyEarnCap,
    bankCap: row.bankCap,
    notificationsOn: row.notificationsOn,
    onboardingStep: row.onboardingStep,
    onboardingDone: row.onboardingDone,
  };
}

export async function updateSettings(
  db: Database,
  changes: Partial<Omit<Settings, 'selection' | 'bankCap'>>,
): Promise<void> {
  await db.update(settings).set(changes);
}

export async function updateSelection(db: Database, selection: Selection | null): Promise<void> {
  await db.update(settings).set(selection ?? EMPTY_SELECTION);
}
