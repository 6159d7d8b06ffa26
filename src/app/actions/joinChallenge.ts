import type { ActionDependencies } from './dependencies';
import { failOverdueEnrollments, insertEnrollment, listActiveEnrollments } from '../db/enrollments';
import { hasPremium } from '../db/entitlement';
import { addCalendarDays } from '../lib/calendar';
import { getChallenge } from '../lib/challenges';
import type { ChallengeId } from '../lib/domain';

export async function joinChallenge(
  { db, clock, createId }: ActionDependencies,
  challengeId: ChallengeId,
): Promise<'joined' | 'alreadyActive' | 'premiumRequired'> {
  const now = clock.getTime();
  await failOverdueEnrollments(db, now);
  const activeEnrollments = await listActiveEnrollments(db);
  if (activeEnrollments.some((enrollment) => enrollment.challengeId === challengeId)) {
    return 'alreadyActive';
  }

  const challenge = getChallenge(challengeId);
  if (challenge.premium && !(await hasPremium(db, now))) return 'premiumRequired';

  await insertEnrollment(db, {
    id: createId(),
    challengeId,
    joinedAt: now,
    deadline: addCalendarDays(now, challenge.windowDays),
    progress: 0,
    status: 'active',
    endedAt: null,
    minutesAwarded: 0,
  });
  return 'joined';
}
