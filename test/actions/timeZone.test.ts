import { listDayStats } from '../../src/app/db/stats';
import { createOnboardedPhone } from '../support/createPhone';
import { finishRun, startRun } from '../support/runs';
import { getTimeZone, setTimeZone } from '../support/timeZone';

const HOUR_MS = 3_600_000;
const homeTimeZone = getTimeZone();

afterEach(() => setTimeZone(homeTimeZone));

it('regroups the stats by the days of the new time zone', async () => {
  // 14:06 and 20:07 on one day in New York fall on two dates in Madrid.
  const phone = await createOnboardedPhone({ balance: 10 });
  phone.device.advanceTime(6 * HOUR_MS);
  await phone.complete({ rewardMinutes: 5 });

  setTimeZone('Europe/Madrid');

  const days = await phone.runTask(({ db, clock }) => listDayStats(db, clock.getTime(), 2));
  expect(days.map(({ earnedMinutes }) => earnedMinutes)).toEqual([10, 5]);
});

it('does not treat a move west during a run as clock tampering', async () => {
  const phone = await createOnboardedPhone();
  const run = await startRun(phone);

  setTimeZone('Pacific/Honolulu');

  expect((await finishRun(phone, run.id)).outcome).toBe('completed');
});

it('keeps the streak after travel', async () => {
  const phone = await createOnboardedPhone({ balance: 1 });
  phone.device.advanceToMidnight();
  await phone.complete();

  setTimeZone('Asia/Tokyo');

  expect((await phone.getSnapshot()).streakDayCount).toBe(2);
});
