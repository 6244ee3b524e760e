import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteService } from '@/lib/services';

export const sqlite: SqliteService = {
  async open(databaseName) {
    const database = await openDatabaseAsync(databaseName);
    return {
      execute: (sql) => database.execAsync(sql),
      async run(sql, parameters) {
        await database.runAsync(sql, parameters);
      },
      getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};
