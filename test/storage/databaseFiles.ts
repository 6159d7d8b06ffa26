import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type Sqlite from 'better-sqlite3';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'upfront-storage-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

export function getDatabasePath() {
  return path.join(directory, 'upfront.db');
}

export function hashDatabaseFile() {
  return createHash('sha256').update(readFileSync(getDatabasePath())).digest('hex');
}

export function readAllRows(sqlite: Sqlite.Database) {
  const tables = sqlite.prepare("select name from sqlite_schema where type = 'table'").pluck();
  return Object.fromEntries(
    tables.all().map((table) => [table, sqlite.prepare(`select * from ${table}`).all()]),
  ) as Record<string, unknown[]>;
}

/** Makes SQLite itself fail with SQLITE_FULL on any write that needs another page. */
export function fillDisk(sqlite: Sqlite.Database) {
  sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true }) || 1}`);
}

export function freeDisk(sqlite: Sqlite.Database) {
  sqlite.pragma('max_page_count = 1000000');
}
