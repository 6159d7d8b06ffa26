import type { SpendSession } from './domain';
import type { LedgerLine } from './ledgerLine';

export type UnexpectedLockReason = 'expired_day' | 'interrupted';

/** A lock that the user did not cause needs explaining until the next session or credit. */
export function findUnexpectedLockReason(
  session: SpendSession | null,
  lastLine: LedgerLine | null,
): UnexpectedLockReason | null {
  if (session?.endReason !== 'expired_day' && session?.endReason !== 'interrupted') return null;

  const hasEarnedSince =
    lastLine !== null && lastLine.reason !== 'spend' && lastLine.at > (session.endedAt ?? 0);
  return hasEarnedSince ? null : session.endReason;
}
