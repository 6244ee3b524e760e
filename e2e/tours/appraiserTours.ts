import { setPreviewSettings } from '../support/preview';
import type { Tour } from './tour';

export async function tourAppraiserTabs(tour: Tour) {
  const { page, getText } = tour;
  await tour.signInToDemo('appraiser');
  await tour.inspect('home');
  await tour.press('navigation:menu.open');
  await tour.inspect('drawer');
  await tour.press('navigation:menu.signOut');
  await tour.waitForText('sync:signOut.title');
  await tour.inspect('sign-out');

  await tour.open('/appraisals');
  await tour.inspect('list');
  await tour.press('list:filters.title');
  await tour.inspect('list-filters');
  await tour.closeSheet();
  await page.getByLabel(getText('list:search.label')).fill('carerra');
  await tour.waitForText('list:noResults.title', { query: 'carerra' });
  await tour.inspect('list-no-results');
  await page.context().setOffline(true);
  await page.getByLabel(getText('list:search.label')).fill('cra 35');
  await tour.waitForText('list:card.local');
  await tour.inspect('list-offline-search');
  await page.context().setOffline(false);

  await tour.open('/schedule');
  for (const view of ['day', 'week', 'list']) {
    await page
      .getByLabel(getText('schedule:view.label'))
      .getByText(getText(`schedule:view.${view}`))
      .click();
    await tour.inspect(`schedule-${view}`);
  }
  for (const route of [
    'visits/edit',
    'notifications',
    'profile',
    'change-password',
    'privacy',
    'sync-status',
  ]) {
    await tour.open(`/${route}`);
    await tour.inspect(route.replace('/', '-'));
  }
}

export async function tourFieldWork(tour: Tour) {
  const { page, getText } = tour;
  await tour.signInToDemo('appraiser');
  await setPreviewSettings(page, { gpsMode: 'denied', isCameraDenied: true });
  await tour.openAppraisal('Cra. 35 # 70B-40');
  await tour.inspect('form-empty');
  await page.getByText(getText('submit:showChecklist')).click();
  await tour.inspect('submit-checklist');
  await tour.closeSheet();
  for (const tab of ['documents', 'location']) {
    await tour.selectTab(`appraisal:tabs.${tab}`);
    await tour.inspect(`${tab}-empty`);
  }
  await tour.press('location:capture');
  await tour.waitForText('location:problem.denied.title');
  await tour.inspect('location-denied');
  await setPreviewSettings(page, { gpsMode: 'poor', isCameraDenied: true });
  await page
    .getByRole('button', {
      name: new RegExp(`${getText('location:capture')}|${getText('location:recapture')}`),
    })
    .click();
  await tour.press('location:capturing.useReading');
  await tour.inspect('location-inaccurate');
  await tour.press('location:confirm');

  await tour.selectTab('appraisal:tabs.photos');
  await tour.inspect('photos-empty');
  await tour.press('photos:takePhotoOf', { category: getText('photos:category.facade') });
  await tour.waitForText('photos:cameraDenied.title');
  await tour.inspect('photos-camera-denied');

  await setPreviewSettings(page);
  await tour.openAppraisal('Calle 70 # 27-36');
  await tour.inspect('form');
  await page.getByRole('button', { name: getText('form:sections') }).click();
  await tour.inspect('form-sections');
  await page.getByRole('dialog').getByRole('button').last().click();
  await tour.inspect('form-conclusion');
  for (const tab of ['location', 'documents', 'photos']) {
    await tour.selectTab(`appraisal:tabs.${tab}`);
    await tour.inspect(tab);
  }
  await page.getByRole('button', { name: getText('photos:mainPhoto') }).click();
  await tour.inspect('photo-viewer');
  await tour.press('actions.back');
  await tour.selectTab('appraisal:tabs.documents');
  await tour.press('documents:source.camera');
  await tour.inspect('scan-start');
}

export async function tourReturnedWork(tour: Tour) {
  const { page, getText } = tour;
  await tour.signInToDemo('appraiser');
  await tour.openAppraisal('Calle 84 # 51B-32');
  await tour.selectTab('appraisal:tabs.documents');
  await tour.inspect('documents-flagged');
  await tour.selectTab('appraisal:tabs.history');
  await tour.inspect('history');
  await tour.press('actions.moreOptions');
  await tour.inspect('detail-menu');
  await tour.press('appraisal:assignment.title');
  await tour.waitForText('appraisal:assignment.loanNumber');
  await tour.inspect('assignment');
  await tour.closeSheet();

  const appraisalId = new URL(page.url()).pathname.split('/').at(-1)!;
  await page.context().setOffline(true);
  await tour.selectTab('appraisal:tabs.form');
  await page.getByRole('textbox').first().fill('Jorge Ibáñez Roa');
  await tour.selectTab('appraisal:tabs.photos');
  await tour.press('photos:takePhotoOf', { category: getText('photos:category.facade') });
  await page.getByRole('button', { name: getText('syncState.pending') }).waitFor();
  await tour.press('submit:submit');
  await tour.inspect('submit-ready');
  await tour.press('submit:confirm');
  await tour.waitForText('submit:pending.submit');
  await tour.inspect('submit-waiting');
  await tour.press('actions.back');
  await page
    .getByRole('button', { name: getText('navigation:sync.offline') })
    .first()
    .click();
  await tour.inspect('sync-pending');

  await tour.backend.fixtures.cancelAppraisal(appraisalId);
  await page.context().setOffline(false);
  await tour.waitForText('errors:appraisal_cancelled');
  await tour.inspect('sync-rejected');
  await tour.open(`/appraisals/${appraisalId}`);
  await tour.inspect('detail-unavailable');
}
