import supertest from 'supertest';
import { afterAll, afterEach } from 'vitest';

import type { TestUser } from './fixtures';
import { startTestServer } from './startTestServer';

// Vitest evaluates this module once per test file, so each file has its own server and database.
export const server = await startTestServer();
export const { fixtures, dependencies } = server;
export const { database } = dependencies;

afterEach(() => {
  server.clock.offsetMs = 0;
});
afterAll(server.stop);

export function createClient(accessToken?: string) {
  const client = supertest.agent(server.baseUrl);
  return accessToken ? client.set('Authorization', `Bearer ${accessToken}`) : client;
}

export async function createAuthenticatedClient(user: TestUser) {
  return createClient((await fixtures.createTokens(user)).accessToken);
}
