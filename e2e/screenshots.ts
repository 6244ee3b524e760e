import { test } from './support/preview';
import { TOURS } from './tours';
import { createTour } from './tours/tour';

const localeTag = process.env.SCREENSHOT_LOCALE ?? 'es-CO';
const SETTLE_MS = 500;

// The last one is the size at which the tour continues.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

test.use({ locale: localeTag });
test.describe.configure({ mode: 'parallel' });

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`captures the ${tourName} screens`, async ({ page, backend }) => {
    async function captureVariants(stateName: string) {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_MS);
          const directory = `screenshots/${localeTag}/${colorScheme}-${viewport.width}`;
          await page.screenshot({ path: `${directory}/${tourName}-${stateName}.png` });
        }
      }
    }
    await runTour(await createTour({ page, backend, localeTag, inspect: captureVariants }));
  });
}
