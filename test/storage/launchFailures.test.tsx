import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import type Sqlite from 'better-sqlite3';

import { fillDisk, getDatabasePath, hashDatabaseFile } from './databaseFiles';
import { errors } from '../../src/locales/en/errors';
import { createOnboardedPhone, type Phone } from '../support/createPhone';
import { createFreshPhone, getBalanceDisplay, press, renderApp } from '../support/renderApp';
import { createConnection, openSqlite } from '../support/sqlite';

const PAGE_SIZE = 4096;

/** Leaves a closed database file with a balance of 10. */
async function createPhoneWithFile() {
  const phone = await createOnboardedPhone({ balance: 10, sqlite: openSqlite(getDatabasePath()) });
  phone.sqlite.close();
  return phone;
}

function executeOnFile(sql: string) {
  openSqlite(getDatabasePath()).exec(sql).close();
}

/** Each launch opens and closes the file, as on a phone. */
function launchFromFile(phone: Phone, onOpen?: (sqlite: Sqlite.Database) => void) {
  async function openConnection() {
    const sqlite = openSqlite(getDatabasePath());
    onOpen?.(sqlite);
    return { ...createConnection(sqlite), close: async () => void sqlite.close() };
  }
  return renderApp({ ...phone, services: { ...phone.services, openConnection } });
}

function overwriteBytes(start: number, end?: number) {
  writeFileSync(getDatabasePath(), readFileSync(getDatabasePath()).fill(0xff, start, end));
}

it.each([
  ['an overwritten header', () => overwriteBytes(0, 100)],
  ['overwritten table pages', () => overwriteBytes(PAGE_SIZE, 6 * PAGE_SIZE)],
  ['a missing end', () => truncateSync(getDatabasePath(), 3 * PAGE_SIZE)],
])('shows the error screen for a file with %s, and leaves it untouched', async (_, corruptFile) => {
  const phone = await createPhoneWithFile();
  corruptFile();
  const hash = hashDatabaseFile();

  await launchFromFile(phone);
  await press('Retry');

  expect(screen.getByText(errors.storageTitle)).toBeOnTheScreen();
  expect(hashDatabaseFile()).toBe(hash);
});

it('keeps the shield while the file is corrupt', async () => {
  const phone = await createPhoneWithFile();
  overwriteBytes(0, 100);

  await launchFromFile(phone);

  expect(phone.device.blocker.state.isShieldApplied).toBe(true);
});

it('opens the data on Retry once the file is readable again', async () => {
  const phone = await createPhoneWithFile();
  const intactBytes = readFileSync(getDatabasePath());
  overwriteBytes(0, 100);
  await launchFromFile(phone);
  writeFileSync(getDatabasePath(), intactBytes);

  await press('Retry');

  expect(getBalanceDisplay(10)).toBeOnTheScreen();
});

it.each(['wal', 'delete'])(
  'asks for an update for a newer file in journal mode %s, and leaves it untouched',
  async (journalMode) => {
    const phone = await createPhoneWithFile();
    executeOnFile(`pragma journal_mode = ${journalMode}; pragma user_version = 9999`);
    const hash = hashDatabaseFile();

    await launchFromFile(phone);

    expect(screen.getByText(errors.tooNewTitle)).toBeOnTheScreen();
    expect(hashDatabaseFile()).toBe(hash);
  },
);

it('shows the error screen when a migration fails midway, and leaves the file untouched', async () => {
  // The migration creates `settings` last, so its other statements have run when this one fails.
  executeOnFile("create table settings (note text); insert into settings values ('kept')");
  const hash = hashDatabaseFile();

  await launchFromFile(await createFreshPhone());

  expect(screen.getByText(errors.storageTitle)).toBeOnTheScreen();
  expect(hashDatabaseFile()).toBe(hash);
});

it('finishes a first launch on Retry after the disk was full', async () => {
  const onOpen = jest.fn().mockImplementationOnce(fillDisk);
  await launchFromFile(await createFreshPhone(), onOpen);
  expect(screen.getByText(errors.storageTitle)).toBeOnTheScreen();

  await press('Retry');

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
});
