import { writeFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, type Page } from '@playwright/test';

import {
  openPreview,
  pressButton,
  runScript,
  selectTab,
  submitSignIn,
  test,
} from './support/preview';

const BACK_OFFICE = 'server/src/backoffice/main.ts';
const CODE = 'AV-2027-0500';
const ADDRESS = 'Carrera 35 # 72-35';
const RETURN_COMMENT = 'The land area does not match the deed.';

async function createPdf() {
  const document = await PDFDocument.create();
  document.addPage().drawText('Escritura 2418');
  return Buffer.from(await document.save());
}

async function signOut(page: Page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Open menu');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('All your work is already on the server.')).toBeVisible();
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

async function openAppraisal(page: Page, tabName: string) {
  await selectTab(page, tabName);
  await page.getByLabel('Search appraisals').fill('cra 35');
  await page
    .getByRole('button', { name: new RegExp(CODE) })
    .last()
    .click();
}

async function doFieldWork(page: Page) {
  await pressButton(page, 'Schedule visit');
  await pressButton(page, 'Save visit');
  await pressButton(page, 'Mark visit done');
  await pressButton(page, 'Yes, it is done');

  await page.getByLabel(/^Owner/).fill('Marta Núñez');
  await page.getByLabel(/^Land area/).fill('120,5');
  await page.getByLabel(/^Value/).fill('350000000');

  await selectTab(page, 'Photos');
  for (let photoCount = 1; photoCount <= 6; photoCount++) {
    await pressButton(page, 'Take photo: Facade');
    await expect(page.getByText(`${photoCount} of 6 photos`, { exact: true })).toBeVisible();
  }

  await selectTab(page, 'Location');
  await pressButton(page, 'Capture location');
  await pressButton(page, 'Confirm location');

  await selectTab(page, 'Documents');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'File');
  await (
    await fileChooser
  ).setFiles({ name: 'Escritura.pdf', mimeType: 'application/pdf', buffer: await createPdf() });
  await pressButton(page, 'Attach');
  await expect(page.getByText('Document attached')).toBeVisible();
}

async function submitAppraisal(page: Page) {
  await pressButton(page, 'Submit');
  await pressButton(page, 'Submit for review');
}

test('an imported assignment goes from assigned to delivered, with its field work done offline', async ({
  page,
  context,
  backend,
}, testInfo) => {
  const { fixtures } = backend;
  const bank = await fixtures.createBank();
  await fixtures.createTemplate(bank);
  const appraiser = await fixtures.createUser('appraiser');
  const specialist = await fixtures.createUser('specialist');
  const bankUser = await fixtures.createUser('bank', { bankId: bank.id });
  const lockNotice = page.getByText('Read-only while it is in review.');

  await test.step('the back office imports the assignment', async () => {
    const filePath = testInfo.outputPath('assignments.csv');
    const header = 'code,bank_code,appraiser_email,property_type,address,client_name';
    writeFileSync(
      filePath,
      `${header}\n${CODE},${bank.code},${appraiser.email},house,${ADDRESS},Marta Núñez\n`,
    );
    await runScript(backend, BACK_OFFICE, 'import-assignments', filePath);
  });

  await test.step('the appraiser works offline and submits', async () => {
    await openPreview(page, backend);
    await submitSignIn(page, appraiser);
    await openAppraisal(page, 'Appraisals');
    await expect(page.getByLabel(/^Owner/)).toBeVisible();
    await context.setOffline(true);
    await doFieldWork(page);
    await submitAppraisal(page);
    await expect(page.getByText('Waiting to send')).toBeVisible();
    await context.setOffline(false);
    await expect(lockNotice).toBeVisible();
    await signOut(page);
  });

  await test.step('the specialist returns it', async () => {
    await submitSignIn(page, specialist);
    await openAppraisal(page, 'Appraisals');
    await expect(page.getByText('120.5 m²').first()).toBeVisible();
    await pressButton(page, 'Return');
    await page.getByLabel(/should correct/).fill(RETURN_COMMENT);
    await pressButton(page, 'Return with comment');
    await expect(page.getByText(`You returned ${CODE}`)).toBeVisible();
    await page.goto(`${backend.baseUrl}/profile`);
    await signOut(page);
  });

  await test.step('the appraiser opens the notification, corrects the form and resubmits', async () => {
    await submitSignIn(page, appraiser);
    await pressButton(page, /^Notifications, \d+ unread/);
    await pressButton(page, /Appraisal returned/);
    await expect(
      page.getByRole('button', { name: new RegExp(`Returned by.*${RETURN_COMMENT}`) }),
    ).toBeVisible();
    await page.getByLabel(/^Land area/).fill('118');
    await submitAppraisal(page);
    await expect(lockNotice).toBeVisible();
    await pressButton(page, 'Back');
    await signOut(page);
  });

  await test.step('the specialist approves it', async () => {
    await submitSignIn(page, specialist);
    await openAppraisal(page, 'Appraisals');
    await pressButton(page, 'Approve');
    await pressButton(page, 'Confirm approval');
    await expect(page.getByText(`You approved ${CODE}`)).toBeVisible();
    await page.goto(`${backend.baseUrl}/profile`);
    await signOut(page);
  });

  await test.step('the back office delivers it and the bank reads the value and the report', async () => {
    await runScript(backend, BACK_OFFICE, 'deliver-appraisal', '--code', CODE);
    await submitSignIn(page, bankUser);
    await openAppraisal(page, 'Tracking');
    await expect(page.getByText(/returned once/)).toBeVisible();
    await expect(page.getByText(/350,000,000/)).toBeVisible();
    await pressButton(page, 'Open the PDF report');
    await expect(page.getByText(/^Page 1 of \d/)).toBeVisible();
  });
});
