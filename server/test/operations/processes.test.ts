import { spawnSync } from 'node:child_process';

import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createEmptyDatabase } from '../../scripts/localDatabase';
import { buildChange, buildVisitEdit } from '../support/edits';
import { startServerProcess } from '../support/serverProcesses';
import { database, dependencies, fixtures, server } from '../support/testServer';

async function startProcess(databaseUrl = server.databaseUrl) {
  const serverProcess = await startServerProcess(databaseUrl, dependencies.jwtSecret);
  onTestFinished(async () => void (await serverProcess.stop('SIGKILL')));
  return { ...serverProcess, client: supertest.agent(serverProcess.baseUrl) };
}

function runUntilExit(environment: Record<string, string>) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: environment,
    encoding: 'utf8',
  });
}

describe('start-up', () => {
  it('names both required variables when they are missing', () => {
    const { status, stderr } = runUntilExit({});

    expect(status).toBe(1);
    expect(stderr).toMatch(/DATABASE_URL: is required.*\nJWT_SECRET: is required/);
  });

  it('names DATABASE_URL when the database does not exist', () => {
    const { stderr } = runUntilExit({
      DATABASE_URL: `${server.databaseUrl}_missing`,
      JWT_SECRET: dependencies.jwtSecret,
    });

    expect(stderr).toMatch(/^Cannot connect to PostgreSQL .*DATABASE_URL[^\n]*\n$/);
  });

  it('migrates once when two processes start together on an empty database', async () => {
    const emptyDatabase = await createEmptyDatabase();
    onTestFinished(emptyDatabase.drop);

    const processes = await Promise.all([
      startProcess(emptyDatabase.url),
      startProcess(emptyDatabase.url),
    ]);

    const responses = await Promise.all(processes.map(({ client }) => client.get('/health')));
    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });
});

it('exits with code 0 on SIGTERM', async () => {
  const { client, stop } = await startProcess();
  await client.get('/health');

  expect(await stop('SIGTERM')).toBe(0);
});

it('keeps every acknowledged change when it is killed under write load', async () => {
  const { appraiser, bank } = await fixtures.createScenario();
  const appraisalIds = await fixtures.createAppraisals({ appraiser, bank }, Array(8).fill({}));
  const { accessToken } = await fixtures.createTokens(appraiser);
  const { client, stop } = await startProcess();
  const acknowledgedIds: string[] = [];

  await Promise.allSettled(
    appraisalIds.map(async (id) => {
      for (let index = 0; index < 50; index++) {
        const change = buildChange({ id, version: 1 }, buildVisitEdit());
        const request = client.post('/sync').auth(accessToken, { type: 'bearer' });
        const { body } = await request.send({ deviceId: 'phone', changes: [change] });
        if (body.results[0].status === 'accepted') acknowledgedIds.push(change.entityId);
        if (acknowledgedIds.length === 100) void stop('SIGKILL');
      }
    }),
  );

  const appraisals = await Promise.all(appraisalIds.map(fixtures.getAppraisal));
  const storedIds = appraisals.flatMap((appraisal) => appraisal.visits.map((visit) => visit.id));
  expect(acknowledgedIds.length).toBeGreaterThanOrEqual(100);
  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
});

it('serves again without a restart when PostgreSQL drops its connections', async () => {
  const { client } = await startProcess(`${server.databaseUrl}?application_name=dropped`);
  await client.get('/health');

  await database.execute(sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and application_name = 'dropped'`);

  await expect
    .poll(async () => (await client.get('/health')).status, { timeout: 20_000 })
    .toBe(200);
});
