import { useTranslation } from 'react-i18next';

import { useRunGatedAction } from './premium/useRunGatedAction';
import { useOperation, type Operation } from './useOperation';
import { showToast } from '../../common/ui';
import { joinChallenge } from '../actions/joinChallenge';
import type { ChallengeId } from '../lib/domain';

export function useJoinChallenge(challengeId: ChallengeId): Operation {
  const { t } = useTranslation();
  const runGatedAction = useRunGatedAction('challenge');

  return useOperation(async () => {
    if ((await runGatedAction((deps) => joinChallenge(deps, challengeId))) !== 'joined') return;
    showToast({
      tone: 'success',
      icon: 'trophy',
      title: t('challenges.joined'),
      message: t('challenges.joinedMessage'),
    });
  });
}
