export interface Range {
  min: number;
  max: number;
}

export const BANK_CAP_MINUTES = 120;
export const DEFAULT_DAILY_EARN_CAP = 90;
export const DAILY_EARN_CAP_RANGE: Range = { min: 10, max: 240 };

export const NAME_LENGTH_RANGE: Range = { min: 1, max: 40 };
export const TARGET_SECONDS_RANGE: Range = { min: 30, max: 1800 };
export const TARGET_REPS_RANGE: Range = { min: 1, max: 200 };
export const REWARD_MINUTES_RANGE: Range = { min: 1, max: 30 };

export const MIN_SECONDS_PER_REP = 2;
export const FREE_CUSTOM_MISSION_LIMIT = 3;
