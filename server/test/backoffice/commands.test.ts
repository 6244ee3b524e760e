import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';

import { runCommand, workingDirectory } from '../support/backOffice';
import { createClient, fixtures } from '../support/testServer';

const PASSWORD = 'contraseña larga';

const signIn = (email: string, password: string) =>
  createClient().post('/auth/login').send({ email, password });

describe('account commands', () => {
  it("creates a bank user who signs in with the bank's locale", async () => {
    await runCommand(['create-bank', '--code', 'sul', '--name', 'Banco Sul', '--country', 'br']);
    const options = '--email Rui@sul.test --name Rui --role bank --bank-code Sul'.split(' ');
    await runCommand(['create-user', ...options], PASSWORD);

    const response = await signIn('rui@sul.test', PASSWORD);

    expect(response.body.user).toMatchObject({ bankName: 'Banco Sul', locale: 'pt-BR' });
  });

  it.each([
    ['--role bank', PASSWORD, '--bank-code is required'],
    ['--role bank --bank-code NONE', PASSWORD, 'No bank has code NONE'],
    ['--role appraiser --locale fr', PASSWORD, 'Expected one of es, pt, en'],
    ['--role appraiser', 'short', 'has 5 characters; expected 10'],
  ])('refuses create-user %s with password "%s"', async (options, password, expectedMessage) => {
    const commandLine = `create-user --email a@b.test --name Ana ${options}`;

    await expect(runCommand(commandLine.split(' '), password)).rejects.toThrow(expectedMessage);
  });

  it('refuses a second bank with the same code', async () => {
    const { code } = await fixtures.createBank();

    const result = runCommand(['create-bank', '--code', code, '--name', 'B', '--country', 'CO']);

    await expect(result).rejects.toThrow('already exists');
  });

  it('resets a password', async () => {
    const { email } = await fixtures.createUser('appraiser');

    await runCommand(['reset-password', '--email', email], PASSWORD);

    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  it("lists a deactivated appraiser's unfinished appraisals", async () => {
    const { appraiser, appraisal } = await fixtures.createScenario();

    const output = await runCommand(['deactivate-user', '--email', appraiser.email]);

    expect(output).toContain(appraisal.code);
  });
});

describe('appraisal commands', () => {
  it('notifies bank staff of a delivery', async () => {
    const { appraisal, bankUser } = await fixtures.createScenario({ status: 'approved' });

    await runCommand(['deliver-appraisal', '--code', appraisal.code]);

    const contents = (await fixtures.listNotifications(bankUser.id)).map((item) => item.content);
    expect(contents).toContainEqual({ kind: 'status_changed', status: 'delivered' });
  });

  it('notifies the new appraiser of a reassignment', async () => {
    const { appraisal } = await fixtures.createScenario();
    const { id, email } = await fixtures.createUser('appraiser');

    await runCommand(['reassign-appraisal', '--code', appraisal.code, '--appraiser-email', email]);

    expect(await fixtures.listNotifications(id)).toMatchObject([{ kind: 'assigned' }]);
  });

  it('refuses to reassign to a specialist', async () => {
    const { appraisal, specialist } = await fixtures.createScenario();
    const options = ['--code', appraisal.code, '--appraiser-email', specialist.email];

    await expect(runCommand(['reassign-appraisal', ...options])).rejects.toThrow(
      'not an active appraiser',
    );
  });

  it('notifies the appraiser of a cancellation', async () => {
    const { appraisal, appraiser } = await fixtures.createScenario();

    await runCommand(['cancel-appraisal', '--code', appraisal.code]);

    expect(await fixtures.listNotifications(appraiser.id)).toMatchObject([
      { content: { status: 'cancelled' } },
    ]);
  });

  it('asks for --bank-code when two banks use the code', async () => {
    await fixtures.createScenario({ code: 'SHARED' });
    await fixtures.createScenario({ code: 'SHARED' });

    await expect(runCommand(['cancel-appraisal', '--code', 'SHARED'])).rejects.toThrow(
      'Pass --bank-code',
    );
  });
});

describe('export-appraisals', () => {
  async function exportFile(bankCode: string, extension: string) {
    await runCommand(['export-appraisals', `${bankCode}.${extension}`, '--bank-code', bankCode]);
    return join(workingDirectory, `${bankCode}.${extension}`);
  }

  async function exportCsvRecords(bankCode: string) {
    return parse(await readFile(await exportFile(bankCode, 'csv')), { bom: true, columns: true });
  }

  it("writes one bank's status, value and stage dates in its own time zone", async () => {
    await fixtures.createScenario();
    const { bank, appraisal } = await fixtures.createScenario({
      createdAt: '2026-03-02T03:00:00.000Z',
      concludedValue: '8340000000.5',
    });

    expect(await exportCsvRecords(bank.code)).toMatchObject([
      {
        code: appraisal.code,
        status: 'assigned',
        assigned_date: '2026-03-01',
        delivered_date: '',
        value: '8340000000.5',
        currency: 'COP',
      },
    ]);
  });

  it.each(['=1+1', '+57 300', '-2', '@SUM(A1)'])('keeps %s as text in CSV', async (clientName) => {
    const { bank } = await fixtures.createScenario({ clientName });

    expect(await exportCsvRecords(bank.code)).toMatchObject([{ client_name: `'${clientName}` }]);
  });

  it('keeps formulas and leading zeros as text in a workbook', async () => {
    const { bank } = await fixtures.createScenario({ clientName: '=1+1', loanNumber: '0077' });

    const rows = await readSheet(await exportFile(bank.code, 'xlsx'));

    expect(rows[1]).toEqual(expect.arrayContaining(['=1+1', '0077']));
  });
});

describe('exit codes', () => {
  it.each([
    ['create-bank --help', 0],
    ['cancel-appraisal --code A', 1],
    ['create-bank --code A', 2],
  ])('`%s` without DATABASE_URL exits with %i', async (commandLine, expectedCode) => {
    const nodeArguments = ['--import', 'tsx', 'src/backoffice/main.ts', ...commandLine.split(' ')];

    const exitCode = await promisify(execFile)(process.execPath, nodeArguments, { env: {} }).then(
      () => 0,
      (error) => error.code,
    );

    expect(exitCode).toBe(expectedCode);
  });
});
