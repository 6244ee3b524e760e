import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';

import { renderReport } from '../../src/reports/renderReport';
import { buildDefaultTemplate } from '../../src/templates/defaults/defaultTemplates';
import { buildFormEdit } from '../support/edits';
import type { TestUser } from '../support/fixtures';
import { createAuthenticatedClient, createClient, fixtures } from '../support/testServer';
import { buildField } from '../support/testTemplate';

async function requestReport(user: TestUser, appraisalId: string) {
  const client = await createAuthenticatedClient(user);
  return client.get(`/appraisals/${appraisalId}/report`).responseType('blob');
}

async function readPages(pdf: Buffer) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((page) => page.replace(/[^\S\n]+/g, ' '));
}

async function readReport(user: TestUser, appraisalId: string) {
  return (await readPages((await requestReport(user, appraisalId)).body)).join('\n');
}

describe('GET /appraisals/:id/report', () => {
  it('returns 401 without a token', async () => {
    const { appraisal } = await fixtures.createScenario();

    expect((await createClient().get(`/appraisals/${appraisal.id}/report`)).status).toBe(401);
  });

  it('returns 404 when the appraisal belongs to another appraiser', async () => {
    const { appraisal } = await fixtures.createScenario();

    expect((await requestReport(await fixtures.createUser('appraiser'), appraisal.id)).status).toBe(
      404,
    );
  });

  it.each([
    ['approved', 404],
    ['delivered', 200],
  ] as const)(
    'answers bank staff, when the appraisal is %s, with %d',
    async (status, expectedStatus) => {
      const { appraisal, bankUser } = await fixtures.createScenario({ status });

      expect((await requestReport(bankUser, appraisal.id)).status).toBe(expectedStatus);
    },
  );

  it('names the file after the code when the code holds a slash', async () => {
    const { appraisal, appraiser } = await fixtures.createScenario({ code: 'AV/2027 "7"' });

    const { headers } = await requestReport(appraiser, appraisal.id);

    expect(headers).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringContaining('filename="AV-2027-7-.pdf"'),
    });
  });

  it('marks every page as a draft when the appraisal is in review', async () => {
    const { appraisal, specialist } = await fixtures.createScenario({ status: 'in_review' });

    const pages = await readPages((await requestReport(specialist, appraisal.id)).body);

    expect(pages.filter((page) => !page.includes('Borrador sin aprobar'))).toEqual([]);
  });

  it('names the approver in place of the draft mark once approved', async () => {
    const { appraisal, specialist } = await fixtures.createScenario({ status: 'approved' });

    const text = await readReport(specialist, appraisal.id);

    expect(text).toContain(specialist.name);
    expect(text).not.toMatch(/borrador/i);
  });

  it.each([
    ['MX', 'Informe de avalúo', '00/100 M.N.'],
    ['CO', 'Matrícula inmobiliaria', 'M/CTE'],
    ['CL', 'Informe de tasación', '1 UF = $ 39.485,65'],
    ['PE', 'Perito tasador', 'Valor de realización'],
    ['AR', 'Superficie cubierta', 'dólares'],
    ['BR', 'Laudo de avaliação', 'reais'],
  ])('uses the terms of %s', async (countryCode, term, valueText) => {
    const template = buildDefaultTemplate('house', countryCode);
    const { appraisal, appraiser } = await fixtures.createScenario({
      countryCode,
      template,
      status: 'in_review',
    });

    const text = await readReport(appraiser, appraisal.id);

    expect(text).toContain(term);
    expect(text).toContain(valueText);
  });

  it('prints a draft whose values are invalid', async () => {
    const template = buildDefaultTemplate('house', 'CO');
    const { appraisal, appraiser } = await fixtures.createScenario({ template });
    const values = {
      landArea: '1.25.0',
      comparables: [7, { price: [] }],
      valuationDate: 'soon',
      concludedValue: '-4',
    };
    await fixtures.applyEdits(appraiser, appraisal.id, [buildFormEdit(appraisal, values)]);

    expect(await readReport(appraiser, appraisal.id)).toContain('1.25.0');
  });
});

describe('renderReport', () => {
  async function renderPages(overrides: object, formData: Record<string, string>) {
    const { appraisal } = await fixtures.createScenario();
    const template = { ...buildDefaultTemplate('house', 'CO'), ...overrides };
    const pdf = await renderReport({
      appraisal: { ...appraisal, formData },
      template,
      appraiserLicenseNumber: null,
      photoImages: new Map(),
      coverImage: null,
    });
    return readPages(pdf);
  }

  it('keeps each heading on the page of its first value', async () => {
    const keys = Array.from({ length: 80 }, (_, index) => `key${index}`);
    const sections = keys.map((key) => ({ key, label: `Heading ${key}.` }));
    const fields = keys.map((key) => buildField(key, { sectionKey: key }));
    const formData = Object.fromEntries(
      keys.map((key, index) => [key, `Value ${key}.${'\nline'.repeat(index % 7)}`]),
    );

    const pages = await renderPages({ sections, fields }, formData);

    const findPage = (text: string) => pages.findIndex((page) => page.includes(text));
    expect(keys.map((key) => findPage(`Heading ${key}.`))).toEqual(
      keys.map((key) => findPage(`Value ${key}.`)),
    );
  });

  it('prints every line when a note is longer than a page', async () => {
    const pages = await renderPages({}, { remarks: 'humedad\n'.repeat(200) });

    expect(pages.join('\n').match(/humedad/g)).toHaveLength(200);
  });

  it('keeps accents and drops an emoji, which the font lacks', async () => {
    const pages = await renderPages({}, { ownerName: 'Conceição 🏠Núñez' });

    expect(pages.join('\n')).toContain('Conceição Núñez');
  });
});
