import type { ChallengeEnrollment, ChallengeId, MissionCategory } from './domain';

/** The title is the translation `challenges.titles.<id>`. */
export interface Challenge {
  id: ChallengeId;
  /** Null when missions of every category count. */
  category: MissionCategory | null;
  requiredCount: number;
  windowDays: number;
  bonusMinutes: number;
  premium: boolean;
}

const CHALLENGE_RULES: Record<ChallengeId, Omit<Challenge, 'id'>> = {
  movement3In2: {
    category: 'movement',
    requiredCount: 3,
    windowDays: 2,
    bonusMinutes: 10,
    premium: false,
  },
  movement5In3: {
    category: 'movement',
    requiredCount: 5,
    windowDays: 3,
    bonusMinutes: 20,
    premium: false,
  },
  reset4In2: {
    category: 'reset',
    requiredCount: 4,
    windowDays: 2,
    bonusMinutes: 12,
    premium: false,
  },
  any3In1: { category: null, requiredCount: 3, windowDays: 1, bonusMinutes: 8, premium: false },
  body10In7: {
    category: 'body',
    requiredCount: 10,
    windowDays: 7,
    bonusMinutes: 30,
    premium: true,
  },
  reset10In5: {
    category: 'reset',
    requiredCount: 10,
    windowDays: 5,
    bonusMinutes: 25,
    premium: true,
  },
  movement12In7: {
    category: 'movement',
    requiredCount: 12,
    windowDays: 7,
    bonusMinutes: 35,
    premium: true,
  },
  any30In14: { category: null, requiredCount: 30, windowDays: 14, bonusMinutes: 45, premium: true },
};

export function getChallenge(id: ChallengeId): Challenge {
  return { id, ...CHALLENGE_RULES[id] };
}

export function countsTowardEnrollment(
  enrollment: ChallengeEnrollment,
  run: { category: MissionCategory; endedAt: number },
): boolean {
  const { category } = getChallenge(enrollment.challengeId);
  const matchesCategory = category === null || category === run.category;
  return matchesCategory && run.endedAt >= enrollment.joinedAt && run.endedAt < enrollment.deadline;
}
