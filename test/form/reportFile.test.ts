import { getReportFile } from '@/lib/reports/reportFile';

import { respondWith } from '../support/fakes/network';
import { fixtures, openTestSession } from '../support/testBackend';

async function openSession() {
  const { appraiser, appraisal } = await fixtures.createScenario();
  const nextRevision = { ...appraisal, revisionId: appraisal.revisionId + 1 };
  return { ...(await openTestSession(appraiser)), appraisal, nextRevision };
}

it('opens the downloaded report while offline', async () => {
  const { session, phone, appraisal } = await openSession();
  const { relativePath } = await getReportFile(session, appraisal);
  phone.network.isOnline = false;

  expect(await getReportFile(session, appraisal)).toEqual({ relativePath, isOutdated: false });
});

it('marks the copy as outdated when the appraisal has changed and the phone is offline', async () => {
  const { session, phone, appraisal, nextRevision } = await openSession();
  const { relativePath } = await getReportFile(session, appraisal);
  phone.network.isOnline = false;

  expect(await getReportFile(session, nextRevision)).toEqual({ relativePath, isOutdated: true });
});

it('deletes the previous copy when it downloads a new revision', async () => {
  const { session, phone, appraisal, nextRevision } = await openSession();
  await getReportFile(session, appraisal);

  const { relativePath } = await getReportFile(session, nextRevision);

  expect(await phone.services.fileStore.listFiles('users')).toEqual([relativePath]);
});

it("refuses a captive portal's page", async () => {
  const { session, phone, appraisal } = await openSession();
  phone.network.interceptor = (request) => respondWith(request, 200, Buffer.from('<html>'));

  await expect(getReportFile(session, appraisal)).rejects.toMatchObject({
    code: 'invalid_response',
  });
});
