import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase } from './migrateDatabase';
import type { ExecuteSql, SqlValue } from '../services/SqlConnection';

/** The connection or an open transaction. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export async function openDatabase(executeSql: ExecuteSql): Promise<Database> {
  const db = drizzle(async (query, params: SqlValue[], method) => {
    const rows = await executeSql(query, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

  await migrateDatabase(db);
  // Changing the journal mode rewrites the file header, so it follows the version check.
  await executeSql('pragma journal_mode = wal', []);
  // A monitor is acknowledged after its commit, so the commit must survive a power loss.
  await executeSql('pragma synchronous = full', []);
  await executeSql('pragma foreign_keys = on', []);
  return db;
}
