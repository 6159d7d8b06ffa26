import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../SqlConnection';

const DATABASE_NAME = 'upfront.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  // Android's foreground service outlives the JavaScript runtime, which invalidates a cached connection.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });

  return {
    async executeSql(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
