import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import * as schema from './schema';

/** The pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT, typeof schema>;
export type DatabasePool = Database & { $client: pg.Pool };

const DRIZZLE_OPTIONS = { schema, casing: 'snake_case' } as const;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Close the result with `database.$client.end()`. */
export function openDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void = () => undefined,
): DatabasePool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: '-c timezone=UTC -c jit=off',
  });
  // A PostgreSQL restart emits 'error' on idle and checked-out clients; unhandled, it ends Node.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

const databasesByClient = new WeakMap<pg.PoolClient, Database>();

/**
 * Runs `operation` in a transaction. Unlike Drizzle's own method, it reuses one Drizzle instance
 * per connection, so queries from definePreparedQuery are built once per connection.
 */
export async function runTransaction<Result>(
  database: DatabasePool,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const transaction = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  databasesByClient.set(client, transaction);
  try {
    await client.query('begin');
    const result = await operation(transaction);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Builds a query's SQL once per Drizzle instance; building costs more than running a simple query. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
