import { parse } from 'papaparse';

import { lockAgain, startSpendSession } from '../../src/app/actions/spending';
import { writeLedgerCsv } from '../../src/app/actions/writeLedgerCsv';
import { createOnboardedPhone, type Phone } from '../support/createPhone';

async function exportCsv(phone: Phone) {
  let content = '';
  await writeLedgerCsv(phone, (text) => (content += text));
  return content;
}

async function exportRows(phone: Phone) {
  return parse<Record<string, string>>(await exportCsv(phone), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

it('writes each entry with its local time and the running balance', async () => {
  const phone = await createOnboardedPhone({ balance: 10 });
  await phone.run(startSpendSession);
  phone.device.spendMinutesInBlockedApp(1);
  await phone.run(lockAgain);

  expect(await exportRows(phone)).toEqual([
    {
      time: '2027-01-11T14:06:00-05:00',
      minutes: '10',
      balance: '10',
      reason: 'mission',
      name: 'Brisk walk',
    },
    { time: '2027-01-11T14:07:00-05:00', minutes: '-1', balance: '9', reason: 'spend', name: '' },
  ]);
});

it('writes every entry of a ledger that spans several pages', async () => {
  const phone = await createOnboardedPhone();
  for (let dayIndex = 0; dayIndex < 5; dayIndex++) {
    phone.device.advanceToMidnight();
    await phone.earn(120);
    await phone.run(startSpendSession);
    phone.device.spendMinutesInBlockedApp(120);
    await phone.sync();
  }

  expect((await exportRows(phone)).map(({ minutes }) => Number(minutes))).toEqual(
    phone.listDeltas(),
  );
});

it('starts with a byte order mark', async () => {
  expect(await exportCsv(await createOnboardedPhone())).toMatch(/^\uFEFFtime,/);
});

it.each(['Walk, then run', 'The "big" one', 'Sentadillas 💪'])(
  'writes the name %s as it is',
  async (name) => {
    const phone = await createOnboardedPhone();

    await phone.complete({ name });

    expect((await exportRows(phone))[0].name).toBe(name);
  },
);

it.each([
  ['=1+1', '="=1+1"'],
  ['+10 squats', '="+10 squats"'],
  ['-stretch', '="-stretch"'],
  ['@home', '="@home"'],
  ['007', '="007"'],
  ['March 3', '="March 3"'],
  ['TRUE', '="TRUE"'],
  ['="&A1&"', '="=""&A1&"""'],
])('writes the name %s as a string literal', async (name, expected) => {
  const phone = await createOnboardedPhone();

  await phone.complete({ name });

  expect((await exportRows(phone))[0].name).toBe(expected);
});

it('never shows a balance above the bank cap', async () => {
  const phone = await createOnboardedPhone({ balance: 118 });
  phone.device.advanceToMidnight();

  await phone.complete({ rewardMinutes: 5 });

  expect((await exportRows(phone)).slice(-2).map(({ balance }) => balance)).toEqual(['120', '120']);
});
