import { countsTowardEnrollment, getChallenge, type Challenge } from './challenges';
import { applyCredit, calculateCredit, type BankState, type Credit } from './credit';
import type { ChallengeEnrollment, MissionDefinition } from './domain';

export interface ChallengeAdvance {
  enrollmentId: string;
  challenge: Challenge;
  progress: number;
  /** Null unless this run completes the challenge. */
  bonus: Credit | null;
}

export interface RunRewards {
  credit: Credit;
  challengeAdvances: ChallengeAdvance[];
}

interface RunRewardsInput {
  mission: Pick<MissionDefinition, 'category' | 'rewardMinutes'>;
  endedAt: number;
  bank: BankState;
  activeEnrollments: ChallengeEnrollment[];
}

/** The run screen previews this result and Finish commits it, so the two cannot disagree. */
export function calculateRunRewards(input: RunRewardsInput): RunRewards {
  const { mission, endedAt, activeEnrollments } = input;
  const credit = calculateCredit({ ...input.bank, rewardMinutes: mission.rewardMinutes });
  let bank = applyCredit(input.bank, credit);

  const challengeAdvances: ChallengeAdvance[] = [];
  for (const enrollment of activeEnrollments) {
    if (!countsTowardEnrollment(enrollment, { category: mission.category, endedAt })) continue;

    const challenge = getChallenge(enrollment.challengeId);
    const progress = enrollment.progress + 1;
    let bonus: Credit | null = null;
    if (progress >= challenge.requiredCount) {
      bonus = calculateCredit({ ...bank, rewardMinutes: challenge.bonusMinutes });
      bank = applyCredit(bank, bonus);
    }
    challengeAdvances.push({ enrollmentId: enrollment.id, challenge, progress, bonus });
  }
  return { credit, challengeAdvances };
}
