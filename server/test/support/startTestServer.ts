import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { createEmptyDatabase, createTemporaryDatabase } from '../../scripts/localDatabase';
import { createApp } from '../../src/app';
import { openDatabase } from '../../src/database/connection';
import { createDependencies, type Dependencies } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import { createFixtures } from './fixtures';

/** Serves an exported browser preview on the API's origin. A page's path can also be an API path. */
function createPreviewHandler(previewDirectory: string) {
  return express.Router().use(express.static(previewDirectory), (request, response, next) => {
    if (request.get('Sec-Fetch-Mode') !== 'navigate') return next();
    response.sendFile('index.html', { root: previewDirectory });
  });
}

export async function listenOnLoopback(dependencies: Dependencies, previewDirectory = '') {
  const app = createApp(dependencies);
  const handler = previewDirectory
    ? express().use(createPreviewHandler(previewDirectory), app)
    : app;
  const server = handler.listen(0, '127.0.0.1');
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
export async function startTestServer({ previewDirectory = '', backup = '' } = {}) {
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
  const { baseUrl, close } = await listenOnLoopback(dependencies, previewDirectory);
  return {
    baseUrl,
    clock,
    dependencies,
    databaseUrl: temporaryDatabase.url,
    fixtures: {
      ...createFixtures(dependencies, baseUrl),
      createBackup: async () =>
        execFileSync('pg_dump', ['--format=custom', temporaryDatabase.url]).toString('base64'),
      getDatabaseUrl: async () => temporaryDatabase.url,
      setClockOffset: async (offsetMs: number) => void (clock.offsetMs = offsetMs),
    },
    async stop() {
      await close();
      await dependencies.database.$client.end();
      await temporaryDatabase.drop();
    },
  };
}
