import type { BlockerFailure, Settings, SpendSession } from './domain';

export type BlockingStatus = 'locked' | 'spending' | 'off';
export type BlockingOffCause = BlockerFailure | 'revoked' | 'notAuthorized' | 'noSelection';

export function findBlockingOffCause(settings: Settings): BlockingOffCause | null {
  if (settings.blockerFailure === 'unavailable') return 'unavailable';
  if (!settings.blockingAuthorized) return settings.selection ? 'revoked' : 'notAuthorized';
  if (!settings.selection) return 'noSelection';
  return settings.blockerFailure;
}

export function getBlockingStatus(
  settings: Settings,
  openSession: SpendSession | null,
): BlockingStatus {
  if (findBlockingOffCause(settings)) return 'off';
  return openSession ? 'spending' : 'locked';
}
