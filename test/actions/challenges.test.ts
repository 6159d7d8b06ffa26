import { joinChallenge } from '../../src/app/actions/joinChallenge';
import { setDailyEarnCap } from '../../src/app/actions/settings';
import type { ChallengeId } from '../../src/app/lib/domain';
import { createOnboardedPhone, type Phone } from '../support/createPhone';
import { finishRun, startRun } from '../support/runs';

const DAY_MS = 86_400_000;
const MOVEMENT_MISSION = { category: 'movement', rewardMinutes: 1 } as const;

const join = (phone: Phone, id: ChallengeId) => phone.run((deps) => joinChallenge(deps, id));
const listEnrollments = (phone: Phone) =>
  phone.query('select progress, status from challenge_enrollments order by rowid');

async function createEnrolledPhone({ balance = 0 } = {}) {
  const phone = await createOnboardedPhone({ balance });
  await join(phone, 'movement3In2');
  return phone;
}

async function completeMovementMissions(phone: Phone, count: number) {
  for (let index = 0; index < count; index++) await phone.complete(MOVEMENT_MISSION);
}

it('sets the deadline two calendar days after joining', async () => {
  const phone = await createEnrolledPhone();

  const [enrollment] = (await phone.getSnapshot()).activeEnrollments;

  expect(enrollment.deadline).toBe(new Date(2027, 0, 13, 14, 5).getTime());
});

it('cannot be joined again while active', async () => {
  expect(await join(await createEnrolledPhone(), 'movement3In2')).toBe('alreadyActive');
});

it('ignores a run that ended before joining', async () => {
  const phone = await createOnboardedPhone();
  await completeMovementMissions(phone, 1);

  await join(phone, 'movement3In2');

  expect(listEnrollments(phone)).toEqual([{ progress: 0, status: 'active' }]);
});

it('ignores a run of another category', async () => {
  const phone = await createEnrolledPhone();

  await phone.complete({ category: 'reset' });

  expect(listEnrollments(phone)).toEqual([{ progress: 0, status: 'active' }]);
});

it('ignores a run that starts before the deadline and ends at it', async () => {
  const phone = await createEnrolledPhone();
  const run = await startRun(phone, MOVEMENT_MISSION);
  phone.device.advanceTime(2 * DAY_MS);

  await finishRun(phone, run.id);

  expect(listEnrollments(phone)).toMatchObject([{ progress: 0 }]);
});

it('counts one run for every matching enrollment', async () => {
  const phone = await createEnrolledPhone();
  await join(phone, 'any3In1');

  await completeMovementMissions(phone, 1);

  expect(listEnrollments(phone)).toMatchObject([{ progress: 1 }, { progress: 1 }]);
});

it('counts a run that earned nothing', async () => {
  const phone = await createEnrolledPhone({ balance: 90 });

  await completeMovementMissions(phone, 1);

  expect(listEnrollments(phone)).toMatchObject([{ progress: 1 }]);
});

it('credits the bonus once', async () => {
  const phone = await createEnrolledPhone();

  await completeMovementMissions(phone, 4);

  expect(phone.listDeltas()).toEqual([1, 1, 1, 10, 1]);
});

it('applies the daily cap to the bonus, after the reward', async () => {
  const phone = await createEnrolledPhone();
  await phone.run((deps) => setDailyEarnCap(deps, 10));

  await completeMovementMissions(phone, 3);

  expect(phone.listDeltas()).toEqual([1, 1, 1, 7]);
});

it('rolls the run back when its bonus cannot be written', async () => {
  const phone = await createEnrolledPhone();
  await completeMovementMissions(phone, 2);
  const run = await startRun(phone, MOVEMENT_MISSION);
  phone.sqlite.exec(`create trigger refuse_bonus before insert on ledger_entries
    when new.reason = 'challenge_bonus' begin select raise(abort, 'Refused'); end`);

  await expect(finishRun(phone, run.id)).rejects.toThrow();

  expect(await phone.getSnapshot()).toMatchObject({
    activeRun: { id: run.id },
    activeEnrollments: [{ progress: 2 }],
    bank: { balance: 2 },
  });
});

it('can be joined again after completion', async () => {
  const phone = await createEnrolledPhone();
  await completeMovementMissions(phone, 3);

  expect(await join(phone, 'movement3In2')).toBe('joined');
});

it('can be joined again after its deadline', async () => {
  const phone = await createEnrolledPhone();
  phone.device.advanceTime(2 * DAY_MS);

  await join(phone, 'movement3In2');

  expect(listEnrollments(phone)).toMatchObject([{ status: 'failed' }, { status: 'active' }]);
});
