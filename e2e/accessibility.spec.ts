import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';

import { test } from './support/preview';
import { TOURS } from './tours';
import { createTour } from './tours/tour';

const CONTROL_SELECTOR =
  'input, textarea, a, button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=link]';

/** Contrast and size are wrong while a sheet or toast is still fading in. */
function waitForAnimations(page: Page) {
  return page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );
}

async function listAxeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            (control) =>
              `${control.offsetWidth}x${control.offsetHeight}: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

test.describe.configure({ mode: 'parallel' });

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`the ${tourName} screens have no serious axe finding and no small control`, async ({
    page,
    backend,
  }) => {
    async function checkState(stateName: string) {
      // Polled, because a state can be inspected in the frame in which it appears.
      await expect
        .configure({ soft: true })
        .poll(
          async () => {
            await waitForAnimations(page);
            return [...(await listAxeFindings(page)), ...(await listSmallControls(page))];
          },
          { message: stateName },
        )
        .toEqual([]);
    }
    await runTour(await createTour({ page, backend, localeTag: 'en-US', inspect: checkState }));
  });
}
