import { lockAgain, startSpendSession } from '../../src/app/actions/spending';
import { listLedgerLines } from '../../src/app/db/ledgerLines';
import { FIRST_PAGE_CURSOR } from '../../src/app/db/pagination';
import { listDayStats } from '../../src/app/db/stats';
import { createOnboardedPhone, type Phone } from '../support/createPhone';

const DAY_MS = 86_400_000;

const listLines = (phone: Phone, page = { before: FIRST_PAGE_CURSOR, limit: 50 }) =>
  phone.runTask(({ db }) => listLedgerLines(db, page));
const getStats = (phone: Phone, dayCount: number) =>
  phone.runTask(({ db, clock }) => listDayStats(db, clock.getTime(), dayCount));
const getStreak = async (phone: Phone) => (await phone.getSnapshot()).streakDayCount;

function setTime(phone: Phone, time: Date) {
  phone.device.shiftDeviceTime(time.getTime() - phone.device.clock.getTime());
}

async function spend(phone: Phone, minuteCount: number) {
  await phone.run(startSpendSession);
  phone.device.spendMinutesInBlockedApp(minuteCount);
  await phone.run(lockAgain);
}

async function completeOnDays(phone: Phone, daysOfJanuary: number[]) {
  for (const day of daysOfJanuary) {
    setTime(phone, new Date(2027, 0, day, 12));
    await phone.complete({ rewardMinutes: 1 });
  }
}

describe('ledger lines', () => {
  it('shows one line for a session that a credit extended', async () => {
    const phone = await createOnboardedPhone({ balance: 10 });
    await phone.run(startSpendSession);
    phone.device.spendMinutesInBlockedApp(2);
    await phone.complete({ rewardMinutes: 5 });

    await spend(phone, 1);

    expect((await listLines(phone)).map(({ delta }) => delta)).toEqual([-3, 5, 10]);
  });

  it('keeps insertion order after the clock moves back', async () => {
    const phone = await createOnboardedPhone({ balance: 10 });
    phone.device.shiftDeviceTime(-DAY_MS);

    await phone.complete({ rewardMinutes: 5 });

    expect((await listLines(phone)).map(({ delta }) => delta)).toEqual([5, 10]);
  });

  it('continues on the next page with no gap or repeat', async () => {
    const phone = await createOnboardedPhone({ balance: 10 });
    await spend(phone, 2);
    await phone.complete({ rewardMinutes: 5 });
    await spend(phone, 3);

    const firstPage = await listLines(phone, { before: FIRST_PAGE_CURSOR, limit: 2 });
    const secondPage = await listLines(phone, { before: firstPage[1].entryId, limit: 2 });

    expect([...firstPage, ...secondPage].map(({ delta }) => delta)).toEqual([-3, 5, -2, 10]);
  });
});

describe('the sources of the balance', () => {
  it('are the newest credits that add up to it', async () => {
    const phone = await createOnboardedPhone();
    for (const name of ['Oldest', 'Middle', 'Newest'])
      await phone.complete({ name, rewardMinutes: 5 });

    await spend(phone, 6);

    expect((await phone.getSnapshot()).balanceSources).toMatchObject([
      { run: { name: 'Newest' } },
      { run: { name: 'Middle' } },
    ]);
  });

  it('exclude a credit that was trimmed entirely', async () => {
    const phone = await createOnboardedPhone({ balance: 120 });
    phone.device.advanceToMidnight();

    await phone.complete({ name: 'Trimmed' });

    expect((await phone.getSnapshot()).balanceSources[0]).toMatchObject({
      run: { name: 'Brisk walk' },
    });
  });
});

describe('day stats', () => {
  it('separate earned, spent and missions by local day', async () => {
    const phone = await createOnboardedPhone({ balance: 10 });
    phone.device.advanceToMidnight();
    await spend(phone, 4);

    expect(await getStats(phone, 2)).toMatchObject([
      { earnedMinutes: 10, spentMinutes: 0, missionCount: 1 },
      { earnedMinutes: 0, spentMinutes: 4, missionCount: 0 },
    ]);
  });

  it('count a credit minus its trim as earned', async () => {
    const phone = await createOnboardedPhone({ balance: 118 });
    phone.device.advanceToMidnight();

    await phone.complete({ rewardMinutes: 5 });

    expect(await getStats(phone, 1)).toMatchObject([{ earnedMinutes: 2, spentMinutes: 0 }]);
  });

  it.each([
    ['23', 2, 14],
    ['25', 10, 7],
  ])('put both ends of a %s-hour day in that day', async (_, monthIndex, day) => {
    const phone = await createOnboardedPhone();
    for (const time of [
      new Date(2027, monthIndex, day, 0, 5),
      new Date(2027, monthIndex, day, 23, 55),
      new Date(2027, monthIndex, day + 1, 0, 5),
    ]) {
      setTime(phone, time);
      await phone.complete({ rewardMinutes: 5 });
    }

    expect((await getStats(phone, 3)).map(({ earnedMinutes }) => earnedMinutes)).toEqual([
      0, 10, 5,
    ]);
  });
});

describe('the streak', () => {
  it('counts consecutive days, however many missions each has', async () => {
    const phone = await createOnboardedPhone();

    await completeOnDays(phone, [1, 3, 4, 4, 5]);

    expect(await getStreak(phone)).toBe(3);
  });

  it('lasts until the end of the next day', async () => {
    const phone = await createOnboardedPhone();
    await completeOnDays(phone, [4, 5]);

    setTime(phone, new Date(2027, 0, 6, 23, 59));

    expect(await getStreak(phone)).toBe(2);
  });

  it('breaks after a whole day without a mission', async () => {
    const phone = await createOnboardedPhone();
    await completeOnDays(phone, [4, 5]);

    setTime(phone, new Date(2027, 0, 7, 0, 0));

    expect(await getStreak(phone)).toBe(0);
  });

  it('joins two streaks when the day between them is completed later', async () => {
    const phone = await createOnboardedPhone();

    await completeOnDays(phone, [3, 5, 4, 6]);

    expect(await getStreak(phone)).toBe(4);
  });

  it('counts a run that earned nothing', async () => {
    const phone = await createOnboardedPhone({ balance: 120 });
    phone.device.advanceToMidnight();

    await phone.complete();

    expect(await getStreak(phone)).toBe(2);
  });
});
