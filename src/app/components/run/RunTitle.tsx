import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Text, useScreenSize } from '../../../common/ui';
import { useRewardPreview } from '../../hooks/run/useRewardPreview';
import { useFormatter } from '../../hooks/useLocalization';
import type { Credit } from '../../lib/credit';
import type { MissionRun } from '../../lib/domain';
import type { RunRewards } from '../../lib/runRewards';

function getAmounts({ earnedMinutes, rewardMinutes }: Credit): { count: number; reward: number } {
  return { count: earnedMinutes, reward: rewardMinutes };
}

function listRewardNotes(t: TFunction, { credit, challengeAdvances }: RunRewards): string[] {
  const bonusNotes = challengeAdvances.flatMap(({ bonus }) => {
    if (!bonus) return [];
    return t(
      bonus.appliedCap ? `run.reducedBonus.${bonus.appliedCap}` : 'run.bonusAhead',
      getAmounts(bonus),
    );
  });
  return credit.appliedCap
    ? [t(`run.reducedReward.${credit.appliedCap}`, getAmounts(credit)), ...bonusNotes]
    : bonusNotes;
}

export function RunTitle({ run }: { run: MissionRun }): ReactElement {
  const { t } = useTranslation();
  const { formatDelta } = useFormatter();
  const { isShort } = useScreenSize();
  const rewards = useRewardPreview(run);
  const notes = listRewardNotes(t, rewards);

  return (
    <View className="items-center gap-1.5 self-stretch">
      {!isShort && (
        <Text preset="label" color="onGradient">
          {t(`common.categories.${run.category}`)}
        </Text>
      )}
      <Text
        heading
        preset={isShort ? 'heading' : 'title'}
        color="onGradient"
        className="self-stretch text-center"
      >
        {run.name}
      </Text>
      <Chip variant="translucent" label={formatDelta(rewards.credit.earnedMinutes)} />
      {notes.length > 0 && (
        <View className="mt-1 rounded-tile bg-on-gradient-shade px-3.5 py-2">
          <Text preset="caption" weight="medium" color="onGradient" className="text-center">
            {notes.join('\n')}
          </Text>
        </View>
      )}
    </View>
  );
}
