import type { Tour } from './tour';

export async function tourSpecialist(tour: Tour) {
  const { page, getText } = tour;
  await tour.signInToDemo('specialist');
  await tour.inspect('home');
  await tour.open('/schedule');
  await tour.inspect('schedule');

  await tour.openAppraisal('Carrera 59 # 86-40');
  await tour.inspect('form-read-only');
  await page.getByText(getText('review:summary.openWithChanges')).click();
  await tour.inspect('summary');
  await tour.closeSheet();
  for (const action of ['return', 'approve']) {
    await tour.press(`review:decision.${action}`);
    await tour.inspect(action);
    await tour.closeSheet();
  }
  await tour.selectTab('appraisal:tabs.documents');
  await tour.inspect('documents');
  await tour.press('documents:review.start');
  await page.locator('canvas').first().waitFor();
  await tour.inspect('document-review');

  await tour.openAppraisal('Calle 64 # 50-22');
  await tour.inspect('approved');
  await tour.press('appraisal:actions.openReport');
  await page.locator('canvas').first().waitFor();
  await tour.inspect('report');
}

export async function tourBank(tour: Tour) {
  await tour.signInToDemo('bank');
  await tour.inspect('home');
  await tour.open('/tracking');
  await tour.inspect('tracking');
  await tour.openAppraisal('Carrera 59 # 86-40', '/tracking');
  await tour.inspect('timeline');
  await tour.openAppraisal('Carrera 42F # 80-67', '/tracking');
  await tour.inspect('delivered');
  await tour.open('/notifications');
  await tour.inspect('notifications');
}
