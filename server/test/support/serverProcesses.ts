import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import { startListeningProcess } from '../../bench/support/nodeProcess';
import type { startTestServer } from './startTestServer';

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs src/main.ts in a process of its own. */
export function startServerProcess(databaseUrl: string, jwtSecret: string) {
  return startListeningProcess('src/main.ts', {
    NODE_OPTIONS: '--import tsx',
    DATABASE_URL: databaseUrl,
    JWT_SECRET: jwtSecret,
    PORT: '0',
  });
}

/** Returns `testServer` with a baseUrl whose requests go to `processCount` processes in turn. */
export async function addServerProcesses(
  testServer: TestServer,
  processCount: number,
): Promise<TestServer> {
  const { databaseUrl, dependencies } = testServer;
  const processes = await Promise.all(
    Array.from({ length: processCount }, () =>
      startServerProcess(databaseUrl, dependencies.jwtSecret),
    ),
  );
  let requestCount = 0;
  const proxy = http.createServer({ keepAliveTimeout: 0 }, (request, response) => {
    const url = `${processes[requestCount++ % processCount]!.baseUrl}${request.url}`;
    const upstream = http.request(
      url,
      { method: request.method, headers: request.headers },
      (answer) => {
        answer.pipe(response.writeHead(answer.statusCode!, answer.headers));
      },
    );
    request.pipe(upstream.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    ...testServer,
    baseUrl: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    async stop() {
      proxy.close().closeAllConnections();
      await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
      await testServer.stop();
    },
  };
}
