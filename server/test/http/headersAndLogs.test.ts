import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createApp } from '../../src/app';
import { createLogger } from '../../src/logger';
import { buildChange, buildFormEdit } from '../support/edits';
import { createClient, database, dependencies, fixtures } from '../support/testServer';

const ORIGIN = 'https://preview.lindero.test';

describe('headers', () => {
  it('allow no origin by default', async () => {
    const response = await createClient().get('/health').set('Origin', ORIGIN);

    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('allow a configured origin', async () => {
    const app = createApp(dependencies, { corsOrigins: [ORIGIN] });

    const response = await supertest(app).get('/health').set('Origin', ORIGIN);

    expect(response.headers['access-control-allow-origin']).toBe(ORIGIN);
  });

  it('forbid sniffing and caching, and carry a request id', async () => {
    const response = await createClient().get('/health');

    expect(response.headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
      'x-request-id': expect.any(String),
    });
  });
});

describe('X-Forwarded-For', () => {
  it.each([
    ['is ignored by default', 0, 429],
    ['names the client behind a trusted proxy', 1, 401],
  ])('%s', async (name, trustedProxyCount, expectedStatus) => {
    const app = createApp(dependencies, { trustedProxyCount });
    const signInFrom = (address: string) =>
      supertest(app)
        .post('/auth/login')
        .set('X-Forwarded-For', address)
        .send({ email: name, password: 'wrong' });
    for (let attempt = 0; attempt < 10; attempt++) await signInFrom('203.0.113.1');

    expect((await signInFrom('203.0.113.2')).status).toBe(expectedStatus);
  });
});

it('logs no password, token, search text or form content, even when a write fails', async () => {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const lines: string[] = [];
  const logger = createLogger('debug', { write: (line) => lines.push(line) });
  const client = supertest.agent(createApp({ ...dependencies, logger }));
  await database.execute(
    sql`alter table appraisals add constraint refuse_forms check (form_data = '{}')`,
  );
  onTestFinished(
    async () =>
      void (await database.execute(sql`alter table appraisals drop constraint refuse_forms`)),
  );

  const { body: login } = await client
    .post('/auth/login')
    .send({ email: appraiser.email, password: appraiser.password });
  client.auth(login.accessToken, { type: 'bearer' });
  await client.get('/appraisals?q=confidential');
  const change = buildChange(appraisal, buildFormEdit(appraisal, { notes: 'confidential' }));
  await client.post('/sync').send({ deviceId: 'phone', changes: [change] });

  const log = lines.join('');
  expect(log).toContain('change failed');
  for (const secret of [
    appraiser.password,
    login.accessToken,
    login.refreshToken,
    'confidential',
  ]) {
    expect(log).not.toContain(secret);
  }
});
