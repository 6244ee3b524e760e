import { expect, type Page } from '@playwright/test';

import { createI18n } from '@/lib/i18n/createI18n';
import { findLanguage, findRegion } from '@/lib/i18n/language';

import { TEST_LOGINS } from '../../dev/seed/logins';
import {
  openPreview,
  pressButton,
  runScript,
  submitSignIn,
  type Backend,
} from '../support/preview';

interface TourOptions {
  page: Page;
  backend: Backend;
  localeTag: string;
  /** Called at each state that the tour reaches. */
  inspect: (stateName: string) => Promise<void>;
}

/** Drives the preview by translation key, so that one tour runs in every language. */
export async function createTour({ page, backend, localeTag, inspect }: TourOptions) {
  const language = findLanguage(localeTag)!;
  const i18n = createI18n(language, findRegion(localeTag));
  const getText = (key: string, values = {}) => String(i18n.t(key as never, values));
  await openPreview(page, backend);
  await page.evaluate((value) => localStorage.setItem('language', value), language);
  await page.reload();

  // A list keeps the next page's skeleton below the fold.
  const skeleton = page.getByLabel(getText('loading'), { exact: true }).filter({ visible: true });
  const waitUntilLoaded = () => expect(skeleton.first()).not.toBeInViewport();

  return {
    page,
    backend,
    getText,
    /** For a state that is itself a skeleton. */
    inspectNow: inspect,
    async inspect(stateName: string) {
      await waitUntilLoaded();
      await inspect(stateName);
    },
    press: (key: string, values = {}) => pressButton(page, getText(key, values)),
    selectTab: (key: string) =>
      page
        .getByRole('tab', { name: getText(key) })
        .last()
        .click(),
    waitForText: (key: string, values = {}) =>
      expect(page.getByText(getText(key, values)).filter({ visible: true }).first()).toBeVisible(),
    async closeSheet() {
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    async open(route: string) {
      await page.goto(`${backend.baseUrl}${route}`);
      await page.getByRole('heading').first().waitFor();
    },
    async signIn(user: { email: string; password: string }) {
      await submitSignIn(page, user);
      await page
        .getByRole('button', { name: getText('navigation:sync.synced') })
        .first()
        .waitFor();
    },
    async signInToDemo(role: keyof typeof TEST_LOGINS) {
      await runScript(backend, 'dev/seed/index.ts');
      await this.signIn(TEST_LOGINS[role]);
    },
    /** Opens the demo appraisal at `address` from the list at `listRoute`. */
    async openAppraisal(address: string, listRoute = '/appraisals') {
      await this.open(listRoute);
      await page.getByLabel(getText('list:search.label')).fill(address);
      await page.getByRole('button', { name: address }).last().click();
      await page.getByRole('heading', { name: /^AV-/ }).waitFor();
    },
  };
}

export type Tour = Awaited<ReturnType<typeof createTour>>;
