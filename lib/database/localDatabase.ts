import { Mutex } from 'async-mutex';

import type { SqliteConnection, SqliteService, SqlValue } from '../services';
import { MIGRATIONS } from './migrations';
import type { Topic } from './topics';

export interface Reader {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | undefined>;
}

export interface Transaction extends Reader {
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  markChanged(...topics: Topic[]): void;
}

/**
 * One connection behind a mutex, so no query runs inside another caller's transaction. Inside
 * `read` or `transaction`, use the argument: a call on the database itself would wait forever.
 */
export interface LocalDatabase extends Reader {
  /** Runs several queries with no write between them. */
  read<Result>(operation: (reader: Reader) => Promise<Result>): Promise<Result>;
  transaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (topics: ReadonlySet<Topic>) => void): () => void;
  /** Rewrites the file, so that deleted rows cannot be recovered from it. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

function createReader(connection: SqliteConnection): Reader {
  return {
    getAll: (sql, parameters = []) => connection.getAll(sql, parameters),
    getFirst: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await connection.getAll<Row>(sql, parameters))[0],
  };
}

async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate');
  try {
    const result = await operation();
    await connection.execute('commit');
    return result;
  } catch (error) {
    // After a disk-full error SQLite has already rolled back, and ROLLBACK itself throws.
    await connection.execute('rollback').catch(() => undefined);
    throw error;
  }
}

async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getAll<{ user_version: number }>('pragma user_version', []);
  const currentVersion = row?.user_version ?? 0;
  if (currentVersion > MIGRATIONS.length) {
    throw new Error(`Database user_version ${currentVersion} is newer than ${MIGRATIONS.length}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await runInTransaction(connection, () =>
      connection.execute(`${migration}; pragma user_version = ${index + 1}`),
    );
  }
}

export async function openLocalDatabase(
  sqlite: SqliteService,
  name: string,
): Promise<LocalDatabase> {
  const connection = await sqlite.open(name);
  await connection.execute('pragma journal_mode = wal; pragma synchronous = full');
  // 16 MiB. The list's index outgrows the default 2 MiB at about 7,000 appraisals.
  await connection.execute('pragma cache_size = -16384');
  await migrateDatabase(connection);

  const mutex = new Mutex();
  const reader = createReader(connection);
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  let isClosed = false;

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (isClosed) throw new Error(`Database ${name} is closed`);
      return operation();
    });
  }

  return {
    getAll: (sql, parameters) => runExclusive(() => reader.getAll(sql, parameters)),
    getFirst: (sql, parameters) => runExclusive(() => reader.getFirst(sql, parameters)),
    read: (operation) => runExclusive(() => operation(reader)),
    async transaction(operation) {
      const topics = new Set<Topic>();
      const transaction: Transaction = {
        ...reader,
        run: (sql, parameters = []) => connection.run(sql, parameters),
        markChanged: (...changedTopics) => changedTopics.forEach((topic) => topics.add(topic)),
      };
      const result = await runExclusive(() =>
        runInTransaction(connection, () => operation(transaction)),
      );
      if (topics.size > 0) listeners.forEach((listener) => listener(topics));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    vacuum: () => runExclusive(() => connection.execute('vacuum; pragma wal_checkpoint(truncate)')),
    close: () =>
      mutex.runExclusive(async () => {
        if (isClosed) return;
        isClosed = true;
        await connection.close();
      }),
  };
}

/** Binds a list as one parameter: `where id in ${JSON_LIST}` with `JSON.stringify(ids)`. */
export const JSON_LIST = '(select value from json_each(?))';
