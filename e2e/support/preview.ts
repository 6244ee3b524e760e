import { execFileSync } from 'node:child_process';

import { test as baseTest, expect, type Page } from '@playwright/test';

import type { PreviewSettings } from '../../dev/controls/previewSettings';
import { createBackend } from '../../test/support/backend';

export type Backend = ReturnType<typeof createBackend>;

/** Gives each test a server and database of its own, and fails it on any uncaught page error. */
export const test = baseTest.extend<{ backend: Backend }>({
  backend: async ({ context }, runTest) => {
    const pageErrors: string[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));
    const backend = createBackend({ previewDirectory: process.env.PREVIEW_DIRECTORY });
    await backend.start();
    await runTest(backend);
    await context.close();
    await backend.stop();
    expect(pageErrors).toEqual([]);
  },
});

export async function runScript(
  backend: Backend,
  scriptPath: string,
  ...scriptArguments: string[]
) {
  const DATABASE_URL = await backend.fixtures.getDatabaseUrl();
  execFileSync(process.execPath, ['--import', 'tsx', scriptPath, ...scriptArguments], {
    env: { ...process.env, DATABASE_URL, TZ: 'America/Bogota' },
    stdio: 'pipe',
  });
}

/** Replaces the simulated phone's settings. */
export function setPreviewSettings(page: Page, settings: Partial<PreviewSettings> = {}) {
  const json = JSON.stringify({ areControlsHidden: true, ...settings });
  return page.evaluate((value) => localStorage.setItem('previewSettings', value), json);
}

export async function openPreview(page: Page, backend: Backend) {
  await page.goto(`${backend.baseUrl}/favicon.ico`);
  await setPreviewSettings(page);
  await page.goto(backend.baseUrl);
}

export async function submitSignIn(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await page.locator('input').nth(0).fill(email);
  await page.locator('input').nth(1).fill(password);
  await page.keyboard.press('Enter');
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).last().click();
}
