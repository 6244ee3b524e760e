import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createTemporaryDatabase } from '../../scripts/localDatabase';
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

/** Starts the real app on a free port and on a database of its own. */
export async function startTestServer({ corsOrigins = [] as string[] } = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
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
      setClockOffset: async (offsetMs: number) => void (clock.offsetMs = offsetMs),
    },
    async stop() {
      await close();
      await dependencies.database.$client.end();
      await temporaryDatabase.drop();
    },
  };
}
