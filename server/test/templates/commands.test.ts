import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { buildDefaultTemplate } from '../../src/templates/defaults/defaultTemplates';
import { listCurrentTemplates, publishDefaultTemplates } from '../../src/templates/service';
import { runCommand, workingDirectory } from '../support/backOffice';
import { buildFormEdit } from '../support/edits';
import { database, fixtures } from '../support/testServer';

const MINIMAL_TEMPLATE = JSON.stringify({
  propertyType: 'house',
  fields: [{ key: 'builtYear', label: 'Año de construcción', type: 'number' }],
});

async function publishFile(content: string | Buffer, ...options: string[]) {
  const bank = await fixtures.createBank({ countryCode: 'UY' });
  await writeFile(join(workingDirectory, 'template.json'), content);
  await runCommand(['publish-template', 'template.json', '--bank-code', bank.code, ...options]);
  return listCurrentTemplates(database, bank);
}

describe('publish-template', () => {
  it.each(['utf8', 'utf16', 'windows-1252'])('publishes a file saved as %s', async (encoding) => {
    const templates = await publishFile(
      iconv.encode(MINIMAL_TEMPLATE, encoding, { addBOM: encoding !== 'windows-1252' }),
    );

    expect(templates).toMatchObject([{ version: 1, fields: [{ label: 'Año de construcción' }] }]);
  });

  it('publishes nothing in a dry run', async () => {
    expect(await publishFile(MINIMAL_TEMPLATE, '--dry-run')).toEqual([]);
  });

  it.each([
    ['{"propertyType": "house",', 'template.json is not JSON'],
    [MINIMAL_TEMPLATE.replace('number', 'select'), 'field builtYear: type select needs'],
  ])('refuses %s', async (content, expectedMessage) => {
    await expect(publishFile(content)).rejects.toThrow(expectedMessage);
  });
});

describe('export-template', () => {
  it("writes the country's default when the bank has no template", async () => {
    const { code } = await fixtures.createBank({ countryCode: 'BR' });
    await publishDefaultTemplates(database, 'BR');

    await runCommand([
      'export-template',
      'land.json',
      '--bank-code',
      code,
      '--property-type',
      'land',
    ]);

    const json = await readFile(join(workingDirectory, 'land.json'), 'utf8');
    expect(JSON.parse(json)).toEqual(buildDefaultTemplate('land', 'BR'));
  });
});

describe('set-exchange-rate', () => {
  const setRate = (options: string) => runCommand(['set-exchange-rate', ...options.split(' ')]);

  it('gives an open appraisal the rate and a new revision', async () => {
    const { appraisal } = await fixtures.createScenario({ countryCode: 'CL' });

    await setRate('--country CL --rate 39.485,65 --date 2025-03-01');

    expect(await fixtures.getAppraisal(appraisal.id)).toMatchObject({
      exchangeRate: { currencyCode: 'CLF', rate: '39485.65', rateDate: '2025-03-01' },
      version: appraisal.version + 1,
    });
  });

  it('leaves the rate and the value as they were at approval', async () => {
    const template = buildDefaultTemplate('land', 'PE');
    const { appraisal, appraiser, specialist } = await fixtures.createScenario({
      countryCode: 'PE',
      template,
    });
    await setRate('--country PE --rate 3.29 --date 2025-03-01');
    await fixtures.completeFieldWork(appraiser, appraisal.id);
    const values = { exchangeRate: null, exchangeRateDate: null, concludedValue: '480698.40' };
    await fixtures.applyEdits(appraiser, appraisal.id, [buildFormEdit(appraisal, values)]);
    await fixtures.applyTransition(appraiser, appraisal.id, 'submit');
    await fixtures.applyTransition(specialist, appraisal.id, 'approve');

    await setRate('--country PE --rate 3.752 --date 2025-03-02');

    expect(await fixtures.getAppraisal(appraisal.id)).toMatchObject({
      exchangeRate: { rate: '3.29', rateDate: '2025-03-01' },
      concludedValue: '1581497.74',
    });
  });

  it.each([
    ['--country CL --rate 39.485', 'can mean 39485 or 39.485'],
    ['--country AR --rate 0', 'is not a number above 0'],
    ['--country AR --rate 1400 --date 2972-01-01', 'is after today'],
    ['--country MX --rate 18', 'MX has no second currency'],
  ])('refuses %s', async (options, expectedMessage) => {
    await expect(setRate(options)).rejects.toThrow(expectedMessage);
  });
});
