import type { TFunction } from 'i18next';

import { showToast } from '../../../common/ui';
import { BANK_CAP_MINUTES } from '../../lib/limits';
import type { ChallengeAdvance, RunRewards } from '../../lib/runRewards';

function describeAdvance(t: TFunction, { challenge, progress, bonus }: ChallengeAdvance): string {
  if (bonus) return t('run.challengeCompleted', { count: bonus.earnedMinutes });
  return t('run.challengeProgress', {
    title: t(`challenges.titles.${challenge.id}`),
    progress,
    required: challenge.requiredCount,
  });
}

export function showRewardToast(t: TFunction, { credit, challengeAdvances }: RunRewards): void {
  const bonuses = challengeAdvances.flatMap((advance) => advance.bonus ?? []);
  const appliedCaps = new Set([credit, ...bonuses].flatMap(({ appliedCap }) => appliedCap ?? []));
  const lines = [
    ...challengeAdvances.map((advance) => describeAdvance(t, advance)),
    ...[...appliedCaps].map((cap) => t(`run.appliedCap.${cap}`, { bankCap: BANK_CAP_MINUTES })),
  ];

  showToast({
    tone: 'success',
    icon: bonuses.length > 0 ? 'trophy' : 'check',
    title:
      credit.earnedMinutes > 0
        ? t('run.earned', { minutes: credit.earnedMinutes })
        : t('run.earnedNothing'),
    message: lines.length > 0 ? lines.join('\n') : undefined,
  });
}
