import { createStore } from 'zustand/vanilla';

import type { SqlConnection } from '../src/app/services/SqlConnection';

export const STORAGE_MODES = ['working', 'slow', 'full', 'unreadable', 'newer version'] as const;

const WRITE_STATEMENT = /^\s*(insert|update|delete)\b/i;
const SLOW_STATEMENT_MS = 500;
const FUTURE_SCHEMA_VERSION = 9999;

/** Injects storage failures in front of a real SQLite connection. */
export class FakeStorage {
  readonly store = createStore<{ mode: (typeof STORAGE_MODES)[number] }>(() => ({
    mode: 'working',
  }));

  wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      close: () => connection.close(),
      executeSql: async (sql, params) => {
        const { mode } = this.store.getState();
        if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_MS));
        if (mode === 'unreadable') throw new Error('file is not a database');
        if (mode === 'full' && WRITE_STATEMENT.test(sql))
          throw new Error('database or disk is full');
        if (mode === 'newer version' && sql === 'pragma user_version')
          return [[FUTURE_SCHEMA_VERSION]];
        return connection.executeSql(sql, params);
      },
    };
  }
}
