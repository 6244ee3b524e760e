import path from 'node:path';

import Database from 'better-sqlite3';

import type { SqliteService } from '@/lib/services';

/** Real SQLite files under `directory`. `connections` exposes the latest connection per name. */
export function createNodeSqlite(directory: string) {
  const connections = new Map<string, Database.Database>();
  const sqlite: SqliteService = {
    async open(databaseName) {
      const database = new Database(path.join(directory, databaseName));
      connections.set(databaseName, database);
      return {
        execute: async (sql) => void database.exec(sql),
        run: async (sql, parameters) => void database.prepare(sql).run(parameters),
        getAll: async (sql, parameters) => database.prepare(sql).all(parameters) as never[],
        close: async () => void database.close(),
      };
    },
  };
  return { sqlite, connections };
}
