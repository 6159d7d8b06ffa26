import { useLocalQuery, usePagedQuery, type LocalQuery, type PagedQuery } from './useLocalQuery';
import { listRecentlyFinishedEnrollments } from '../db/enrollments';
import { listLedgerLines } from '../db/ledgerLines';
import { countCustomMissions, listMissions } from '../db/missions';
import { listSessions } from '../db/spendSessions';
import { hasCompletedRun, listDayStats } from '../db/stats';
import type { ChallengeEnrollment, Mission, SpendSession } from '../lib/domain';
import type { LedgerLine } from '../lib/ledgerLine';
import type { DayStats, StatsRange } from '../lib/stats';
import type { BlockerPermission } from '../services/Blocker';
import type { NotificationPermission } from '../services/Notifier';

export function useMissions(): LocalQuery<Mission[]> {
  return useLocalQuery(['missions'], ({ db }) => listMissions(db));
}

export function useCustomMissionCount(): LocalQuery<number> {
  return useLocalQuery(['customMissionCount'], ({ db }) => countCustomMissions(db));
}

export function useLedgerLines(): PagedQuery<LedgerLine> {
  return usePagedQuery('ledgerLines', listLedgerLines, (line) => line.entryId);
}

export function useSessions(): PagedQuery<SpendSession> {
  return usePagedQuery('sessions', listSessions, (session) => session.sequence);
}

export function useStats(range: StatsRange): LocalQuery<{ hasHistory: boolean; days: DayStats[] }> {
  return useLocalQuery(['stats', range], async ({ db, clock }) => ({
    hasHistory: await hasCompletedRun(db),
    days: await listDayStats(db, clock.getTime(), range),
  }));
}

export function useFinishedEnrollments(): LocalQuery<ChallengeEnrollment[]> {
  return useLocalQuery(['finishedEnrollments'], ({ db }) => listRecentlyFinishedEnrollments(db));
}

export function useMissingPermissions(): LocalQuery<BlockerPermission[]> {
  return useLocalQuery(['missingPermissions'], ({ blocker }) => blocker.getMissingPermissions());
}

export function useNotificationPermission(): LocalQuery<NotificationPermission> {
  return useLocalQuery(['notificationPermission'], ({ notifier }) => notifier.getPermission());
}
