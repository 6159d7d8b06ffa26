import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getChallengeStyle } from './challengeStyles';
import { Button, ListGroup, ListRow, useScreenSize } from '../../../common/ui';
import { useJoinChallenge } from '../../hooks/useJoinChallenge';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Challenge } from '../../lib/challenges';
import { RewardText } from '../general/RewardText';

export function OpenChallengeCard({
  challenge,
  wasJoined,
}: {
  challenge: Challenge;
  wasJoined: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  const join = useJoinChallenge(challenge.id);
  const isLocked = useSnapshot((snapshot) => challenge.premium && !snapshot.isPremium);
  const { icon, tone } = getChallengeStyle(challenge);
  const title = t(`challenges.titles.${challenge.id}`);
  const joinLabel = t(wasJoined ? 'challenges.joinAgain' : 'challenges.join');
  const action = isLocked ? t('challenges.premium') : joinLabel;

  return (
    <ListGroup>
      <ListRow
        icon={isNarrow ? undefined : icon}
        tone={tone}
        title={title}
        subtitle={
          <>
            <RewardText minutes={challenge.bonusMinutes} /> {t('challenges.bonusSuffix')}
          </>
        }
        trailing={
          <Button
            label={action}
            aria-label={t('challenges.buttonLabel', { action, title })}
            size="small"
            variant={isLocked ? 'warningTinted' : 'tinted'}
            icon={isLocked ? 'lock' : undefined}
            onPress={() => join.run()}
          />
        }
      />
    </ListGroup>
  );
}
