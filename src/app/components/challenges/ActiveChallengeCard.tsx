import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getChallengeStyle } from './challengeStyles';
import { Chip, GradientCard, ProgressBar, Text } from '../../../common/ui';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatter } from '../../hooks/useLocalization';
import { getChallenge } from '../../lib/challenges';
import type { ChallengeEnrollment } from '../../lib/domain';

const MAX_SEGMENT_COUNT = 12;

function ChallengeProgress({
  progress,
  required,
}: {
  progress: number;
  required: number;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('challenges.progress', { progress, required });
  if (required > MAX_SEGMENT_COUNT) {
    return <ProgressBar progress={progress / required} color="onGradient" label={label} />;
  }
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-1">
      {Array.from({ length: required }, (_, index) => (
        <View
          key={index}
          className={`h-2.5 flex-1 rounded-full ${index < progress ? 'bg-white' : 'bg-white/30'}`}
        />
      ))}
    </View>
  );
}

function DeadlineText({ deadline }: { deadline: number }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatShortDate, formatTime, formatRemainingMinutes } = useFormatter();
  const remainingMs = Math.max(0, deadline - useCurrentMinute());
  // A weekday is ambiguous once it could also be today's.
  const day =
    remainingMs < (millisecondsInWeek * 6) / 7
      ? formatWeekday(deadline)
      : formatShortDate(deadline);

  return (
    <Text preset="caption" weight="medium" color="onGradient">
      {t('challenges.deadline', {
        deadline: `${day} ${formatTime(deadline)}`,
        remaining: formatRemainingMinutes(Math.ceil(remainingMs / millisecondsInMinute)),
      })}
    </Text>
  );
}

export function ActiveChallengeCard({
  enrollment,
}: {
  enrollment: ChallengeEnrollment;
}): ReactElement {
  const { t } = useTranslation();
  const challenge = getChallenge(enrollment.challengeId);
  const { gradient, icon } = getChallengeStyle(challenge);

  return (
    <GradientCard gradient={gradient} icon={icon}>
      <Chip
        variant="shaded"
        label={t('challenges.bonus', { minutes: challenge.bonusMinutes })}
        className="self-start"
      />
      <Text heading preset="heading" color="onGradient" className="mb-5 mt-3.5 max-w-[75%]">
        {t(`challenges.titles.${challenge.id}`)}
      </Text>
      <ChallengeProgress progress={enrollment.progress} required={challenge.requiredCount} />
      <View className="mt-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text preset="heading" color="onGradient" tabular>
          {enrollment.progress}/{challenge.requiredCount}
        </Text>
        <DeadlineText deadline={enrollment.deadline} />
      </View>
    </GradientCard>
  );
}
