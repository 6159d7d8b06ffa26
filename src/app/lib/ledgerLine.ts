import type { ChallengeId, MissionRun, SpendSession } from './domain';

interface LedgerLineBase {
  /** The id of the line's newest ledger entry: its sort key and pagination cursor. */
  entryId: number;
  at: number;
  delta: number;
}

export type RunSummary = Pick<MissionRun, 'name' | 'category' | 'targetReps' | 'activeSeconds'>;

export type CreditLine = LedgerLineBase & { earnedMinutes: number } & (
    { reason: 'mission'; run: RunSummary } | { reason: 'challenge_bonus'; challengeId: ChallengeId }
  );

/** One ledger entry, or all the entries of one spend session. */
export type LedgerLine =
  | CreditLine
  | (LedgerLineBase & { reason: 'cap_trim' })
  | (LedgerLineBase & { reason: 'spend'; session: SpendSession });

export function isCreditLine(line: LedgerLine): line is CreditLine {
  return line.reason === 'mission' || line.reason === 'challenge_bonus';
}

/** Minutes are spent oldest first, so the newest credits that add up to `balance` explain it. */
export function selectBalanceSources(newestCredits: CreditLine[], balance: number): CreditLine[] {
  const sources: CreditLine[] = [];
  let explainedMinutes = 0;
  for (const credit of newestCredits) {
    if (explainedMinutes >= balance) break;
    sources.push(credit);
    explainedMinutes += credit.earnedMinutes;
  }
  return sources;
}

/** "Squats" with 20 reps is "20 squats". Timed names and names that start with a digit stay as typed. */
export function formatRunName({
  name,
  targetReps,
}: Pick<RunSummary, 'name' | 'targetReps'>): string {
  if (targetReps === null || /^\d/.test(name)) return name;

  // Only a capitalized word is lowercased, which preserves an acronym such as "TRX rows".
  const noun = name.replace(/^\p{Lu}(?=\p{Ll})/u, (initial) => initial.toLowerCase());
  return targetReps === 1 || /\d/.test(name) ? `${targetReps} × ${noun}` : `${targetReps} ${noun}`;
}
