export interface BankState {
  balance: number;
  bankCap: number;
  earnedTodayMinutes: number;
  dailyEarnCap: number;
}

export type AppliedCap = 'daily' | 'bank';

export interface Credit {
  rewardMinutes: number;
  /** The reward after the daily cap: the delta of the credit's ledger entry. */
  creditedMinutes: number;
  /** The part of `creditedMinutes` above the bank cap: the size of the `cap_trim` entry. */
  trimmedMinutes: number;
  earnedMinutes: number;
  /** The cap that determined `earnedMinutes`, or null when the whole reward was earned. */
  appliedCap: AppliedCap | null;
}

/** Every credit passes through this function: the daily cap first, then the bank cap. */
export function calculateCredit(input: BankState & { rewardMinutes: number }): Credit {
  const { rewardMinutes, balance, bankCap, earnedTodayMinutes, dailyEarnCap } = input;
  const creditedMinutes = Math.min(rewardMinutes, Math.max(0, dailyEarnCap - earnedTodayMinutes));
  const trimmedMinutes = Math.max(0, balance + creditedMinutes - bankCap);

  let appliedCap: AppliedCap | null = null;
  if (creditedMinutes < rewardMinutes) appliedCap = 'daily';
  if (trimmedMinutes > 0) appliedCap = 'bank';

  const earnedMinutes = creditedMinutes - trimmedMinutes;
  return { rewardMinutes, creditedMinutes, trimmedMinutes, earnedMinutes, appliedCap };
}

export function applyCredit(bank: BankState, credit: Credit): BankState {
  return {
    ...bank,
    balance: bank.balance + credit.earnedMinutes,
    earnedTodayMinutes: bank.earnedTodayMinutes + credit.earnedMinutes,
  };
}
