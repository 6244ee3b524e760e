import type { startTestServer } from '../../server/test/support/startTestServer';
import { nodeAxios } from './nodeAxios';

type Fixtures = Awaited<ReturnType<typeof startTestServer>>['fixtures'];

async function callBackend(path: string, body: object) {
  const url = `${process.env.TEST_BACKEND_URL}${path}`;
  const response = await nodeAxios.post(url, body, {
    adapter: 'http',
    proxy: false,
    validateStatus: null,
  });
  if (response.status !== 200) throw new Error(`Backend call ${path} failed: ${response.data}`);
  return response.data.result;
}

/** The real server on a database of its own. `fixtures` are server/test/support/fixtures.ts. */
export function createBackend(options: { previewDirectory?: string; backup?: string } = {}) {
  const backend = {
    baseUrl: '',
    fixtures: new Proxy({} as Fixtures, {
      get:
        (_target, name) =>
        (...parameters: unknown[]) =>
          callBackend('/fixture', { baseUrl: backend.baseUrl, name, parameters }),
    }),
    async start() {
      backend.baseUrl = await callBackend('/start', options);
    },
    stop: () => callBackend('/stop', { baseUrl: backend.baseUrl }),
  };
  return backend;
}
