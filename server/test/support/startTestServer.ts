import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createEmptyDatabase, createTemporaryDatabase } from '../../scripts/localDatabase';
import { createApp } from '../../src/app';
import { openDatabase } from '../../src/database/connection';
import { createDependencies, type Dependencies } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import { createFixtures } from './fixtures';

export async function listenOnLoopback(dependencies: Dependencies, corsOrigins: string[] = []) {
  const server = createApp(dependencies, { corsOrigins }).listen(0, '127.0.0.1');
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Uses the commands of docs/deployment.md. `backup` is a base64 dump. */
async function createRestoredDatabase(backup: string) {
  const database = await createEmptyDatabase();
  const input = Buffer.from(backup, 'base64');
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', database.url], {
    input,
  });
  return database;
}

/** Starts the real app on a free port and on a database of its own, new or restored from `backup`. */
export async function startTestServer({ corsOrigins = [] as string[], backup = '' } = {}) {
  const temporaryDatabase = await (backup
    ? createRestoredDatabase(backup)
    : createTemporaryDatabase());
  const clock = { offsetMs: 0 };
  const dependencies = createDependencies({
    database: openDatabase(temporaryDatabase.url),
    logger: createLogger('error'),
    jwtSecret: randomBytes(32).toString('hex'),
    getCurrentTime: () => new Date(Date.now() + clock.offsetMs),
  });
  const { baseUrl, close } = await listenOnLoopback(dependencies, corsOrigins);
  return {
    baseUrl,
    clock,
    dependencies,
    databaseUrl: temporaryDatabase.url,
    fixtures: {
      ...createFixtures(dependencies, baseUrl),
      createBackup: async () =>
        execFileSync('pg_dump', ['--format=custom', temporaryDatabase.url]).toString('base64'),
      setClockOffset: async (offsetMs: number) => void (clock.offsetMs = offsetMs),
    },
    async stop() {
      await close();
      await dependencies.database.$client.end();
      await temporaryDatabase.drop();
    },
  };
}
