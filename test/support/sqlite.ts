import Sqlite from 'better-sqlite3';

import type { SqlConnection } from '../../src/app/services/SqlConnection';

export function openSqlite(path = ':memory:') {
  return new Sqlite(path);
}

/** Closing the connection leaves `sqlite` open, so that a restarted app finds the same data. */
export function createConnection(sqlite: Sqlite.Database): SqlConnection {
  return {
    async executeSql(sql, params) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
    async close() {
      if (sqlite.inTransaction) sqlite.exec('rollback');
    },
  };
}
