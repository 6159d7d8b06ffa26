import { startSpendSession } from '../../src/app/actions/spending';
import { createOnboardedPhone } from '../support/createPhone';
import { startRun } from '../support/runs';

it.each([
  ['a negative balance', 'update bank set balance = -1'],
  ['a balance above the cap', 'update bank set balance = 121'],
  ['a daily cap of 9', 'update settings set daily_earn_cap = 9'],
  ['a reward of 31', 'update missions set reward_minutes = 31'],
  ['an empty name', `update missions set name = ''`],
  ['a timed mission without seconds', 'update missions set target_seconds = null'],
  ['a run without its mission', 'delete from missions'],
  ['a second running run', `update mission_runs set status = 'running', ended_at = null`],
  [
    'a second open session',
    `insert into spend_sessions (id, started_at, expires_at, start_balance, minutes_used) values ('other', 1, 2, 1, 0)`,
  ],
  [
    'a second credit for one run',
    'insert into ledger_entries (at, delta, reason, ref_id) select at, delta, reason, ref_id from ledger_entries',
  ],
])('refuses %s', async (_, statement) => {
  const phone = await createOnboardedPhone({ balance: 10 });
  await phone.run(startSpendSession);
  await startRun(phone);

  expect(() => phone.sqlite.exec(statement)).toThrow(/constraint failed/);
});
