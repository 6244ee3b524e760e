import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { templateDefinitionSchema } from '../../src/templates/schemas';
import { publishDefaultTemplates, publishTemplate } from '../../src/templates/service';
import { createAuthenticatedClient, database, fixtures } from '../support/testServer';
import { buildField, buildTestTemplate } from '../support/testTemplate';

async function createBankWithClient(countryCode: string) {
  const bank = await fixtures.createBank({ countryCode });
  await publishDefaultTemplates(database, countryCode);
  const client = await createAuthenticatedClient(
    await fixtures.createUser('bank', { bankId: bank.id }),
  );
  const listTemplates = async (propertyType: string) =>
    (await client.get('/templates').query({ propertyType, bankId: bank.id })).body.items;
  return { bank, client, listTemplates };
}

describe('GET /templates', () => {
  it("returns the newest version of the bank's own template", async () => {
    const { bank, listTemplates } = await createBankWithClient('CO');
    await publishTemplate(database, buildTestTemplate('house'), { bankId: bank.id });
    await publishTemplate(database, buildTestTemplate('house'), { bankId: bank.id });

    expect(await listTemplates('house')).toMatchObject([{ bankId: bank.id, version: 2 }]);
  });

  it("returns the country's default when the bank has none for that property type", async () => {
    const { bank, listTemplates } = await createBankWithClient('CO');
    await publishTemplate(database, buildTestTemplate('house'), { bankId: bank.id });

    expect(await listTemplates('land')).toMatchObject([
      { bankId: null, countryCode: 'CO', version: 1 },
    ]);
  });

  it('returns the general default when the country has none', async () => {
    const { listTemplates } = await createBankWithClient('GT');

    expect(await listTemplates('house')).toMatchObject([{ bankId: null, countryCode: null }]);
  });

  it('returns only defaults when bankId is omitted', async () => {
    const { bank, client } = await createBankWithClient('CO');
    await publishTemplate(database, buildTestTemplate('house'), { bankId: bank.id });

    const { items } = (await client.get('/templates')).body;

    expect(new Set(items.map((item: { bankId: null }) => item.bankId))).toEqual(new Set([null]));
  });

  it('returns 404 when the bank is outside the scope', async () => {
    const { client } = await createBankWithClient('CO');

    const response = await client
      .get('/templates')
      .query({ bankId: (await fixtures.createBank()).id });

    expect(response.status).toBe(404);
  });

  it('returns 400 when propertyType is unknown', async () => {
    const { client } = await createBankWithClient('CO');

    expect((await client.get('/templates?propertyType=castle')).status).toBe(400);
  });
});

describe('GET /templates/:id', () => {
  it("returns an appraisal's pinned version after a newer one is published", async () => {
    const { bank, appraiser, appraisal } = await fixtures.createScenario();
    const client = await createAuthenticatedClient(appraiser);
    const fields = [buildField('newField')];
    await publishTemplate(database, buildTestTemplate('house', { fields }), { bankId: bank.id });

    const { templateId } = (await client.get(`/appraisals/${appraisal.id}`)).body;
    const response = await client.get(`/templates/${templateId}`);

    expect(response.body).toMatchObject({
      id: appraisal.templateId,
      ...buildTestTemplate('house'),
    });
  });

  it('returns 404 when the appraiser has no appraisal of that bank', async () => {
    const { appraisal } = await fixtures.createScenario();
    const client = await createAuthenticatedClient(await fixtures.createUser('appraiser'));

    expect((await client.get(`/templates/${appraisal.templateId}`)).status).toBe(404);
  });

  it('returns 404 when no template has the id', async () => {
    const { client } = await createBankWithClient('CO');

    expect((await client.get(`/templates/${randomUUID()}`)).status).toBe(404);
  });
});

describe('publishTemplate', () => {
  it('gives each a version of its own when publishes are concurrent', async () => {
    const owner = { bankId: (await fixtures.createBank()).id };

    const templates = await Promise.all(
      [1, 2, 3].map(() => publishTemplate(database, buildTestTemplate('land'), owner)),
    );

    expect(templates.map((template) => template.version).sort()).toEqual([1, 2, 3]);
  });
});

describe('templateDefinitionSchema', () => {
  it.each([
    ['key is used twice', [buildField('a'), buildField('a')]],
    ['key is reserved', [buildField('constructor')]],
    ['needs at least one option', [buildField('a', { type: 'select' })]],
    ['min 5 exceeds max 1', [buildField('a', { type: 'number', min: 5, max: 1 })]],
    ['sectionKey roof is not in sections', [buildField('a', { sectionKey: 'roof' })]],
    ['semanticType landArea needs type area', [buildField('a', { semanticType: 'landArea' })]],
    ['requierd', [{ ...buildField('a'), requierd: true }]],
  ])('reports "%s"', (message, fields) => {
    const { error } = templateDefinitionSchema.safeParse({ propertyType: 'house', fields });

    expect(error?.message).toContain(message);
  });
});
