import type { Database } from './database';

/**
 * Returns a function that gives the prepared query for a connection. Drizzle takes longer to build
 * a query than SQLite takes to run it, so the queries that every action repeats are built once.
 */
export function defineQuery<Query>(
  buildQuery: (db: Database) => { prepare(): Query },
): (db: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queryByDatabase.get(db) ?? buildQuery(db).prepare();
    queryByDatabase.set(db, query);
    return query;
  };
}

/**
 * The app has one connection, so every query on `db` is part of its open transaction. Passing `db`
 * to `callback`, instead of Drizzle's transaction object, reuses the prepared queries.
 */
export function runInTransaction<Result>(
  db: Database,
  callback: (tx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(() => callback(db));
}
