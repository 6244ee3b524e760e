import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import checkDatabaseAccess from './globalSetup';
import { addServerProcesses } from './serverProcesses';
import { startTestServer } from './startTestServer';

// The app's tests run in another module system, so they start servers and call fixtures through
// this process. It prints its URL, and ends when its standard input closes.

await checkDatabaseAccess();

// With API_PROCESS_COUNT=2, the app's requests alternate between two separate server processes.
const processCount = Number(process.env.API_PROCESS_COUNT ?? 0);

const servers = new Map<string, Awaited<ReturnType<typeof startTestServer>>>();

const control = express().use(express.json({ limit: '50mb' }));

control.post('/start', async (request, response) => {
  const testServer = await startTestServer(request.body);
  const server = processCount > 0 ? await addServerProcesses(testServer, processCount) : testServer;
  servers.set(server.baseUrl, server);
  response.json({ result: server.baseUrl });
});

control.post('/stop', async (request, response) => {
  await servers.get(request.body.baseUrl)?.stop();
  servers.delete(request.body.baseUrl);
  response.json({});
});

control.post('/fixture', async (request, response) => {
  const { baseUrl, name, parameters } = request.body;
  const fixture = Reflect.get(servers.get(baseUrl)!.fixtures, name);
  response.json({ result: await fixture(...parameters) });
});

const listener = control.listen(0, '127.0.0.1');
// Jest blocks while it loads a test file, and would then reuse a connection that has timed out.
listener.keepAliveTimeout = 0;
await once(listener, 'listening');
console.log(`http://127.0.0.1:${(listener.address() as AddressInfo).port}`);

await once(process.stdin.resume(), 'end');
await Promise.all([...servers.values()].map((server) => server.stop()));
process.exit(0);
