import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

import { migrateDatabase } from '../src/database/migrate';

/** The PostgreSQL server of the dev, test and bench scripts: DATABASE_URL's, or else the local one. */
function buildLocalDatabaseUrl(databaseName: string): string {
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432`;
  const url = new URL(process.env.DATABASE_URL || defaultUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: buildLocalDatabaseUrl('postgres') });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns the database's URL. */
export async function createDatabaseIfMissing(databaseName: string): Promise<string> {
  const existing = await runMaintenanceQuery('select 1 from pg_database where datname = $1', [
    databaseName,
  ]);
  if (existing.rowCount === 0) {
    await runMaintenanceQuery(`create database ${pg.escapeIdentifier(databaseName)}`);
  }
  return buildLocalDatabaseUrl(databaseName);
}

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates a database with a random name and no tables. */
export async function createEmptyDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `lindero_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await createDatabaseIfMissing(databaseName),
    async drop() {
      await runMaintenanceQuery(`drop database if exists ${databaseName} with (force)`);
    },
  };
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}
