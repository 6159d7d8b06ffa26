// Times are epoch milliseconds throughout the app.

export const MISSION_CATEGORIES = ['movement', 'reset', 'body'] as const;
export const MISSION_TYPES = ['timed', 'reps'] as const;
export const RUN_STATUSES = ['running', 'completed', 'abandoned'] as const;
export const LEDGER_REASONS = ['mission', 'challenge_bonus', 'spend', 'cap_trim'] as const;
export const SESSION_END_REASONS = ['zero', 'manual', 'expired_day', 'interrupted'] as const;
export const ENROLLMENT_STATUSES = ['active', 'completed', 'failed'] as const;
export const AUTHORIZATION_STATUSES = [
  'notDetermined',
  'approved',
  'denied',
  'unavailable',
] as const;
export const BLOCKER_FAILURES = ['unavailable', 'enforcementFailed'] as const;
export const ONBOARDING_STEPS = ['intro', 'authorization', 'selection', 'templates'] as const;
export const RECEIPT_STORES = ['app_store', 'google_play'] as const;
// Enrollments store these ids, so a released challenge is never removed or renamed.
export const CHALLENGE_IDS = [
  'movement3In2',
  'movement5In3',
  'reset4In2',
  'any3In1',
  'body10In7',
  'reset10In5',
  'movement12In7',
  'any30In14',
] as const;

export type MissionCategory = (typeof MISSION_CATEGORIES)[number];
export type MissionType = (typeof MISSION_TYPES)[number];
export type RunStatus = (typeof RUN_STATUSES)[number];
export type LedgerReason = (typeof LEDGER_REASONS)[number];
export type SessionEndReason = (typeof SESSION_END_REASONS)[number];
export type EnrollmentStatus = (typeof ENROLLMENT_STATUSES)[number];
export type AuthorizationStatus = (typeof AUTHORIZATION_STATUSES)[number];
export type BlockerFailure = (typeof BLOCKER_FAILURES)[number];
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];
export type ChallengeId = (typeof CHALLENGE_IDS)[number];

export interface Selection {
  selectionData: string;
  appCount: number;
  categoryCount: number;
  webDomainCount: number;
}

/** The fields that the user edits, and that a run copies as its snapshot. */
export interface MissionDefinition {
  name: string;
  category: MissionCategory;
  type: MissionType;
  targetSeconds: number | null;
  targetReps: number | null;
  rewardMinutes: number;
}

export interface Mission extends MissionDefinition {
  id: string;
  instructions: string | null;
  templateId: string | null;
  templateMissionId: string | null;
  createdAt: number;
  deletedAt: number | null;
  lastRunAt: number | null;
}

export interface RunProgress {
  activeSeconds: number;
  repsDone: number | null;
}

export interface RunCheckpoint extends RunProgress {
  /** The latest device time observed during the run: the reference for clock tampering. */
  latestDeviceTime: number;
}

export interface MissionRun extends MissionDefinition, RunCheckpoint {
  id: string;
  missionId: string;
  instructions: string | null;
  startedAt: number;
  endedAt: number | null;
  status: RunStatus;
  minutesAwarded: number;
}

export interface SpendSession {
  id: string;
  startedAt: number;
  /** The local midnight after `startedAt`, fixed at the start so that travel cannot move it. */
  expiresAt: number;
  endedAt: number | null;
  startBalance: number;
  minutesUsed: number;
  endReason: SessionEndReason | null;
}

export interface ChallengeEnrollment {
  id: string;
  challengeId: ChallengeId;
  joinedAt: number;
  deadline: number;
  progress: number;
  status: EnrollmentStatus;
  endedAt: number | null;
  minutesAwarded: number;
}

export interface Settings {
  blockingAuthorized: boolean;
  blockerFailure: BlockerFailure | null;
  selection: Selection | null;
  dailyEarnCap: number;
  bankCap: number;
  notificationsOn: boolean;
  onboardingStep: OnboardingStep;
  onboardingDone: boolean;
}

export interface Entitlement {
  premium: boolean;
  productId: string | null;
  expiresAt: number | null;
  checkedAt: number;
}

export interface Receipt {
  store: (typeof RECEIPT_STORES)[number];
  receipt: string;
}
