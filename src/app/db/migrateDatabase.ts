import { sql } from 'drizzle-orm';

import type { Database } from './database';
import { insertDefaultRows } from './defaultRows';
import generated from './migrations/migrations';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

export class DatabaseTooNewError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version is ${storedVersion}; expected at most ${supportedVersion}`);
    this.name = 'DatabaseTooNewError';
  }
}

/** Applies all pending migrations in one transaction, so that a failure leaves the file as it was. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations = Object.values(generated.migrations);
  const [storedVersion] = await db.get<[number]>(sql`pragma user_version`);
  if (storedVersion > migrations.length)
    throw new DatabaseTooNewError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;

  // Generated migrations rebuild tables, and this pragma has no effect inside a transaction.
  await db.run(sql`pragma foreign_keys = off`);
  await db.transaction(async (tx) => {
    for (const migration of migrations.slice(storedVersion)) {
      for (const statement of migration.split(STATEMENT_SEPARATOR))
        await tx.run(sql.raw(statement));
    }
    await insertDefaultRows(tx);
    await tx.run(sql.raw(`pragma user_version = ${migrations.length}`));
  });
}
