import { copyFileSync, existsSync } from 'node:fs';
import path from 'node:path';

import { getDatabasePath, readAllRows } from './databaseFiles';
import { listLedgerLines } from '../../src/app/db/ledgerLines';
import { FIRST_PAGE_CURSOR } from '../../src/app/db/pagination';
import { createPhone } from '../support/createPhone';
import { openSqlite } from '../support/sqlite';

const SCHEMA_QUERY = 'select name, sql from sqlite_schema order by name';
const FIXTURE_TIME = new Date(2027, 0, 13, 18, 3).getTime();

function getFixturePath(version: unknown) {
  return path.join(__dirname, `../fixtures/schema-${version}.db`);
}

async function openFirstVersion() {
  copyFileSync(getFixturePath(1), getDatabasePath());
  const phone = await createPhone({ sqlite: openSqlite(getDatabasePath()) });
  phone.device.advanceTime(FIXTURE_TIME - phone.device.clock.getTime());
  return phone;
}

it('has a fixture for the current schema version', async () => {
  const { sqlite } = await createPhone();

  expect(existsSync(getFixturePath(sqlite.pragma('user_version', { simple: true })))).toBe(true);
});

it('migrates version 1 to the schema of a fresh installation', async () => {
  const [migrated, fresh] = [await openFirstVersion(), await createPhone()];

  expect(migrated.query(SCHEMA_QUERY)).toEqual(fresh.query(SCHEMA_QUERY));
  expect(migrated.query('pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(migrated.query('pragma foreign_key_check')).toEqual([]);
});

it('keeps every row of version 1', async () => {
  const storedRows = readAllRows(openSqlite(getFixturePath(1)));

  const phone = await openFirstVersion();

  expect(Object.values(storedRows)).not.toContainEqual([]);
  expect(readAllRows(phone.sqlite)).toMatchObject(storedRows);
});

it("loads Home's data from version 1", async () => {
  const phone = await openFirstVersion();

  expect(await phone.getSnapshot()).toMatchObject({
    status: 'spending',
    bank: { balance: 100, dailyEarnCap: 200 },
    latestSession: { startBalance: 103, minutesUsed: 3 },
    activeRun: { name: 'Sentadillas 🏋' },
    activeEnrollments: [{ challengeId: 'movement5In3' }],
    streakDayCount: 2,
    isPremium: true,
  });
});

it('lists the history of version 1', async () => {
  const phone = await openFirstVersion();

  const page = { before: FIRST_PAGE_CURSOR, limit: 7 };
  const lines = await phone.runTask(({ db }) => listLedgerLines(db, page));

  expect(lines.map(({ reason, delta }) => [reason, delta])).toEqual([
    ['spend', -3],
    ['spend', -7],
    ['mission', 10],
    ['spend', -20],
    ['cap_trim', -3],
    ['challenge_bonus', 8],
    ['mission', 5],
  ]);
});
