import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useScreenSize } from '../../../common/ui';
import { useFormatter } from '../../hooks/useLocalization';
import { useSnapshot } from '../../hooks/useSnapshot';
import { getChallenge } from '../../lib/challenges';
import type { ChallengeEnrollment } from '../../lib/domain';

export function FinishedChallengeRow({
  enrollment,
}: {
  enrollment: ChallengeEnrollment;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatter();
  const { isNarrow } = useScreenSize();
  const todayStart = useSnapshot((snapshot) => snapshot.todayStart);
  const { requiredCount } = getChallenge(enrollment.challengeId);
  const isCompleted = enrollment.status === 'completed';
  const day = formatRelativeDay(enrollment.endedAt ?? enrollment.deadline, todayStart);
  const result =
    enrollment.minutesAwarded > 0
      ? t('challenges.bonus', { minutes: enrollment.minutesAwarded })
      : `${enrollment.progress}/${requiredCount}`;

  return (
    <ListRow
      compact={isNarrow}
      icon={isCompleted ? 'trophy' : 'clock-remove-outline'}
      tone={isCompleted ? 'success' : 'neutral'}
      title={t(`challenges.titles.${enrollment.challengeId}`)}
      subtitle={`${day} · ${result}`}
      value={t(isCompleted ? 'challenges.completed' : 'challenges.failed')}
    />
  );
}
