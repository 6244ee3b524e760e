import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createBank } from '../../src/backoffice/banks';
import type { AppraisalSummary } from '../../src/domain/appraisal';
import { runCommand, writeTemporaryFile } from '../support/backOffice';
import { createAuthenticatedClient, database, fixtures } from '../support/testServer';

async function createImporter() {
  const bank = await createBank(database, { code: randomUUID(), name: 'Banco', countryCode: 'CO' });
  const appraiser = await fixtures.createUser('appraiser');
  const client = await createAuthenticatedClient(appraiser);
  const defaults = {
    code: 'AV-1',
    bank_code: bank.code.toLowerCase(),
    appraiser_email: appraiser.email,
    property_type: 'casa',
    address: 'Cra 35 # 72-35',
    client_name: 'Marta Núñez',
  };
  return {
    appraiser,
    async importRows(rows: object[], ...flags: string[]) {
      const records = rows.map((row) => ({ ...defaults, ...row }));
      const lines = [Object.keys(records[0]!), ...records.map(Object.values)];
      const filePath = await writeTemporaryFile('csv', lines.join('\n'));
      return runCommand(['import-assignments', filePath, ...flags]);
    },
    async listAppraisals(q = ''): Promise<AppraisalSummary[]> {
      return (await client.get('/appraisals').query({ q })).body.items;
    },
  };
}

describe('import-assignments', () => {
  it('creates searchable appraisals in the order of the file', async () => {
    const { importRows, listAppraisals } = await createImporter();

    await importRows([{ code: 'AV-1' }, { code: 'AV-2' }, { code: 'AV-3' }]);

    expect((await listAppraisals('carrera')).map((item) => item.code)).toEqual([
      'AV-3',
      'AV-2',
      'AV-1',
    ]);
  });

  it('records the assigned stage', async () => {
    const { importRows, listAppraisals } = await createImporter();

    await importRows([{}]);

    const appraisal = await fixtures.getAppraisal((await listAppraisals())[0]!.id);
    expect(appraisal.stageEvents).toMatchObject([{ stage: 'assigned', at: appraisal.createdAt }]);
  });

  it('notifies the appraiser once when two imports of one file run together', async () => {
    const { appraiser, importRows } = await createImporter();

    await Promise.all([importRows([{}]), importRows([{}])]);

    expect(await fixtures.listNotifications(appraiser.id)).toMatchObject([{ kind: 'assigned' }]);
  });

  it('adds only the new rows when run again', async () => {
    const { importRows } = await createImporter();
    await importRows([{}]);

    expect(await importRows([{}, { code: 'AV-2' }])).toContain('1 new, 0 updated, 1 unchanged');
  });

  it('writes nothing with --dry-run', async () => {
    const { importRows, listAppraisals } = await createImporter();

    await importRows([{}], '--dry-run');

    expect(await listAppraisals()).toEqual([]);
  });

  it('writes nothing when one row is invalid', async () => {
    const { importRows, listAppraisals } = await createImporter();

    await expect(importRows([{}, { code: 'AV-2', address: '' }])).rejects.toThrow(
      'Nothing was imported',
    );

    expect(await listAppraisals()).toEqual([]);
  });

  it('reports every bad row in order', async () => {
    const { importRows } = await createImporter();
    const specialist = await fixtures.createUser('specialist');

    const result = importRows([
      { appraiser_email: specialist.email },
      { code: 'av-1' },
      { code: 'AV-3', property_type: 'castle' },
      { code: 'AV-4', bank_code: 'UNKNOWN' },
    ]);

    await expect(result).rejects.toThrow(
      /^Row 2, appraiser_email: .*role specialist.*\nRow 3, code: .*row 2\nRow 4, property_type.*\nRow 5, bank_code/,
    );
  });

  it('refuses a changed value without --update', async () => {
    const { importRows } = await createImporter();
    await importRows([{}]);

    await expect(importRows([{ address: 'Calle 9' }])).rejects.toThrow(
      'Row 2, address: AV-1 already exists with "Cra 35 # 72-35"; pass --update',
    );
  });

  it('with --update replaces the columns in the file and keeps the others', async () => {
    const { importRows, listAppraisals } = await createImporter();
    await importRows([{ loan_number: '0077' }]);

    await importRows([{ address: 'Diagonal 9' }], '--update');

    expect(await listAppraisals('dg 9')).toMatchObject([{ loanNumber: '0077', version: 2 }]);
  });

  it('does not undo a reassignment when run again', async () => {
    const { importRows, listAppraisals } = await createImporter();
    await importRows([{}]);
    const newAppraiser = await fixtures.createUser('appraiser');
    await fixtures.reassignAppraisal((await listAppraisals())[0]!.id, newAppraiser.id);

    const output = await importRows([{}], '--update');

    expect(output).toContain('AV-1 has another appraiser');
    expect(await listAppraisals()).toEqual([]);
  });
});
