import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, Screen, SectionLabel } from '../../common/ui';
import { ActiveChallengeCard } from '../components/challenges/ActiveChallengeCard';
import { FinishedChallengeRow } from '../components/challenges/FinishedChallengeRow';
import { OpenChallengeCard } from '../components/challenges/OpenChallengeCard';
import { TabHeader } from '../components/general/headers';
import { QueryStatus } from '../components/general/QueryStatus';
import { useFinishedEnrollments } from '../hooks/queries';
import { useSnapshot } from '../hooks/useSnapshot';
import { getChallenge } from '../lib/challenges';
import { CHALLENGE_IDS } from '../lib/domain';

export function ChallengesScreen(): ReactElement {
  const { t } = useTranslation();
  const active = useSnapshot((snapshot) => snapshot.activeEnrollments);
  const finishedQuery = useFinishedEnrollments();
  const finished = finishedQuery.data ?? [];
  const openIds = CHALLENGE_IDS.filter(
    (id) => !active.some(({ challengeId }) => challengeId === id),
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Challenges')} />}>
      {active.length > 0 && <SectionLabel label={t('challenges.inProgress')} />}
      <View className="gap-2.5">
        {active.map((enrollment) => (
          <ActiveChallengeCard key={enrollment.id} enrollment={enrollment} />
        ))}
      </View>
      {openIds.length > 0 && <SectionLabel label={t('challenges.openToJoin')} />}
      <View className="gap-2.5">
        {openIds.map((id) => (
          <OpenChallengeCard
            key={id}
            challenge={getChallenge(id)}
            wasJoined={finished.some(({ challengeId }) => challengeId === id)}
          />
        ))}
      </View>
      {finished.length > 0 && (
        <>
          <SectionLabel label={t('challenges.finished')} />
          <ListGroup>
            {finished.map((enrollment) => (
              <FinishedChallengeRow key={enrollment.id} enrollment={enrollment} />
            ))}
          </ListGroup>
        </>
      )}
      <QueryStatus query={finishedQuery} />
    </Screen>
  );
}
