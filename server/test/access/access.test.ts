import { describe, expect, it } from 'vitest';

import openApiDocument from '../../openapi.json';
import { USER_ROLES, type UserRole } from '../../src/domain/appraisal';
import { buildFormEdit, buildTransitionEdit } from '../support/edits';
import type { TestUser } from '../support/fixtures';
import { createAuthenticatedClient, createClient, fixtures } from '../support/testServer';
import { ROUTE_REQUESTS } from './routeRequests';

const PUBLIC_OPERATIONS = [
  'get /health',
  'post /auth/login',
  'post /auth/refresh',
  'post /auth/logout',
];
const REPORT_OPERATION = 'get /appraisals/{id}/report';
/** Written into the form, a document's review note and the review comments. */
const PRIVATE_TEXT = 'private-to-the-valuation-firm';

const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries<{ summary: string; 'x-roles'?: string[] }>(methods).map(([method, operation]) => ({
    name: `${method} ${path}`,
    roles: operation['x-roles'],
  })),
);
const protectedOperations = operations.filter(({ name }) => !PUBLIC_OPERATIONS.includes(name));

async function createScenario(status: 'returned' | 'in_review' | 'delivered') {
  const { appraiser, specialist, bankUser, ...scenario } = await fixtures.createScenario();
  const { id } = scenario.appraisal;
  await fixtures.completeFieldWork(appraiser, id);
  await fixtures.addDocument(appraiser, id);
  await fixtures.applyEdits(appraiser, id, [buildFormEdit({ id }, { notes: PRIVATE_TEXT })]);
  const submitted = await fixtures.applyTransition(appraiser, id, 'submit');
  await fixtures.applyEdits(specialist, id, [
    {
      entity: 'documentReview',
      op: 'upsert',
      entityId: submitted.documents[0]!.id,
      payload: { reviewStatus: 'flagged', reviewNote: PRIVATE_TEXT, reviewRound: 1 },
    },
    buildTransitionEdit(submitted, 'return', PRIVATE_TEXT),
  ]);
  if (status !== 'returned') await fixtures.applyTransition(appraiser, id, 'submit');
  if (status === 'delivered') {
    const approval = buildTransitionEdit(await fixtures.getAppraisal(id), 'approve', PRIVATE_TEXT);
    await fixtures.applyEdits(specialist, id, [approval]);
    await fixtures.deliverAppraisal(id);
  }
  const appraisal = await fixtures.getAppraisal(id);
  return { appraisal, users: { appraiser, specialist, bank: bankUser } };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

const scenarios = {
  returned: await createScenario('returned'),
  in_review: await createScenario('in_review'),
  delivered: await createScenario('delivered'),
};
const otherBank = await fixtures.createBank();

const createOutsider = (role: UserRole) =>
  fixtures.createUser(role, { bankId: role === 'bank' ? otherBank.id : null });

async function callOperation(name: string, caller: TestUser, { appraisal }: Scenario) {
  const client = await createAuthenticatedClient(caller);
  return ROUTE_REQUESTS[name]!.send({ client, appraisal, caller });
}

const readVersion = async ({ appraisal }: Scenario) =>
  (await fixtures.getAppraisal(appraisal.id)).version;

it('has a request for every operation of openapi.json that is not public', () => {
  const names = protectedOperations.map(({ name }) => name);

  expect(Object.keys(ROUTE_REQUESTS).sort()).toEqual(names.sort());
});

describe.each(protectedOperations)('$name', ({ name, roles = [] }) => {
  it('returns 401 without a token', async () => {
    const { appraisal, users } = scenarios.delivered;
    const context = { client: createClient(), appraisal, caller: users.appraiser };

    expect((await ROUTE_REQUESTS[name]!.send(context)).status).toBe(401);
  });

  it.each(USER_ROLES)("follows x-roles for the appraisal's own %s", async (role) => {
    const { delivered } = scenarios;

    const response = await callOperation(name, delivered.users[role], delivered);

    expect(response.status).toBe(roles.includes(role) ? 200 : 403);
  });

  describe.each(Object.entries(scenarios))('on an appraisal that is %s', (status, scenario) => {
    const { appraisal, users } = scenario;

    it.each(USER_ROLES)('reveals and changes nothing for another %s', async (role) => {
      const response = await callOperation(name, await createOutsider(role), scenario);

      const expectedStatus = roles.includes(role) ? ROUTE_REQUESTS[name]!.outsiderStatus : 403;
      expect(response.status).toBe(expectedStatus);
      for (const value of [appraisal.id, appraisal.code, appraisal.address, PRIVATE_TEXT]) {
        expect(JSON.stringify(response.body)).not.toContain(value);
      }
      expect(await readVersion(scenario)).toBe(appraisal.version);
    });

    it('lets bank staff change nothing and read no field work or review', async () => {
      const response = await callOperation(name, users.bank, scenario);

      const files = [...appraisal.documents, ...appraisal.photos.slice(1)];
      const fileValues = files.flatMap((file) => [file.id, file.remoteKey]);
      for (const value of [PRIVATE_TEXT, '"formData"', '"lat"', ...fileValues]) {
        expect(JSON.stringify(response.body)).not.toContain(value);
      }
      expect(response.type === 'application/pdf').toBe(
        name === REPORT_OPERATION && status === 'delivered',
      );
      expect(await readVersion(scenario)).toBe(appraisal.version);
    });
  });
});

it('tells another specialist only the code when their decision is rejected', async () => {
  const scenario = scenarios.in_review;
  const specialist = await createOutsider('specialist');
  await callOperation('post /sync', specialist, scenario);

  const response = await callOperation('get /notifications', specialist, scenario);

  expect(response.body.items[0].body.split('\n')[0]).toBe(scenario.appraisal.code);
});

it('gives bank staff no file but the main photo, even when delivered', async () => {
  const { appraisal, users } = scenarios.delivered;
  const client = await createAuthenticatedClient(users.bank);
  const files = [...appraisal.photos, ...appraisal.documents];

  const responses = await Promise.all(files.map((file) => client.get(`/media/${file.remoteKey}`)));

  const readableFiles = files.filter((_, index) => responses[index]!.ok);
  expect(readableFiles.map((file) => file.id)).toEqual([appraisal.mainPhotoId]);
});
