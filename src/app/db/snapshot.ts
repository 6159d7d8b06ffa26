import type { Database } from './database';
import { listActiveEnrollments } from './enrollments';
import { findEntitlement, listPendingReceipts } from './entitlement';
import { getBankState } from './ledger';
import { listBalanceSources, listLedgerLines } from './ledgerLines';
import { findActiveRun } from './missionRuns';
import { listQuickStartMissions } from './missions';
import { FIRST_PAGE_CURSOR } from './pagination';
import { getSettings } from './settings';
import { findLatestSession } from './spendSessions';
import { getStreakDayCount } from './streak';
import { getBlockingStatus, type BlockingStatus } from '../lib/blockingStatus';
import { getLocalDay } from '../lib/calendar';
import type { BankState } from '../lib/credit';
import type {
  ChallengeEnrollment,
  Entitlement,
  Mission,
  MissionRun,
  Settings,
  SpendSession,
} from '../lib/domain';
import { isPremium } from '../lib/entitlement';
import type { CreditLine, LedgerLine } from '../lib/ledgerLine';

/** The live state that the store holds. Its cost does not depend on the length of the history. */
export interface Snapshot {
  /** The start of the local day, so that labels such as "Today" change at midnight. */
  todayStart: number;
  settings: Settings;
  bank: BankState;
  status: BlockingStatus;
  latestSession: SpendSession | null;
  activeRun: MissionRun | null;
  activeEnrollments: ChallengeEnrollment[];
  lastLedgerLine: LedgerLine | null;
  balanceSources: CreditLine[];
  quickStartMissions: Mission[];
  streakDayCount: number;
  entitlement: Entitlement | null;
  isPremium: boolean;
  hasPendingReceipt: boolean;
}

export async function loadSnapshot(db: Database, now: number): Promise<Snapshot> {
  const settings = await getSettings(db);
  const bank = await getBankState(db, settings, now);
  const latestSession = await findLatestSession(db);
  const entitlement = await findEntitlement(db);
  const [lastLedgerLine] = await listLedgerLines(db, { before: FIRST_PAGE_CURSOR, limit: 1 });

  return {
    todayStart: getLocalDay(now).start,
    settings,
    bank,
    status: getBlockingStatus(settings, latestSession?.endedAt === null ? latestSession : null),
    latestSession,
    activeRun: await findActiveRun(db),
    activeEnrollments: await listActiveEnrollments(db),
    lastLedgerLine: lastLedgerLine ?? null,
    balanceSources: await listBalanceSources(db, bank.balance),
    quickStartMissions: await listQuickStartMissions(db),
    streakDayCount: await getStreakDayCount(db, now),
    entitlement,
    isPremium: isPremium(entitlement, now),
    hasPendingReceipt: (await listPendingReceipts(db)).length > 0,
  };
}
