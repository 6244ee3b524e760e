import { describe, expect, it } from 'vitest';

import type { NotificationContent } from '../../src/domain/notification';
import { createNotifications } from '../../src/notifications/createNotifications';
import { createAuthenticatedClient, database, fixtures } from '../support/testServer';

async function createInbox(contents: NotificationContent[], locale = 'en') {
  const appraiser = await fixtures.createUser('appraiser', { locale });
  const bank = await fixtures.createBank();
  const template = await fixtures.createTemplate(bank, 'house', {
    translations: { es: { 'Land area': 'Área del terreno' } },
  });
  const appraisal = await fixtures.createAppraisal({
    appraiser,
    bank,
    templateId: template.id,
    code: 'AV-1',
    address: 'Carrera 35 # 72-35',
  });
  const items = contents.map((content) => ({
    userId: appraiser.id,
    appraisalId: appraisal.id,
    content,
  }));
  await createNotifications(database, items, new Date());
  const client = await createAuthenticatedClient(appraiser);
  const getPage = async (query = {}) => (await client.get('/notifications').query(query)).body;
  return { client, getPage };
}

async function renderOne(content: NotificationContent, locale = 'en', query = {}) {
  const { getPage } = await createInbox([content], locale);
  return (await getPage(query)).items[0];
}

const buildAssignments = (length: number) =>
  Array.from({ length }, (): NotificationContent => ({ kind: 'assigned' }));

const listReadFlags = (page: { items: { read: boolean }[] }) => page.items.map((item) => item.read);

describe('GET /notifications', () => {
  it('pages without duplicates when notifications share one createdAt', async () => {
    const { getPage } = await createInbox(buildAssignments(25));

    const firstPage = await getPage();
    const lastPage = await getPage({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    expect([ids.length, new Set(ids).size, lastPage.nextCursor]).toEqual([25, 25, null]);
  });

  it('counts the unread notifications beyond the page', async () => {
    const { getPage } = await createInbox(buildAssignments(25));

    expect((await getPage()).olderUnreadCount).toBe(5);
  });

  it('returns 400 when the cursor is malformed', async () => {
    const { client } = await createInbox([]);

    expect((await client.get('/notifications?cursor=x')).status).toBe(400);
  });

  it.each([
    ['es-CO', 'Avalúo aprobado'],
    ['es-CL', 'Tasación aprobada'],
    ['pt-BR', 'Avaliação aprovada'],
    ['en', 'Appraisal approved'],
  ])('uses the language and vocabulary of an account in %s', async (locale, expectedTitle) => {
    expect((await renderOne({ kind: 'approved' }, locale)).title).toBe(expectedTitle);
  });

  it("prefers the requested language to the account's", async () => {
    const item = await renderOne({ kind: 'approved' }, 'es-CO', { language: 'pt' });

    expect(item.title).toBe('Avaliação aprovada');
  });

  it('names the appraisal and quotes the comment of a return', async () => {
    const item = await renderOne({ kind: 'returned', comment: 'Falta la escritura' }, 'es-CO');

    expect(item.body).toBe('AV-1 · Carrera 35 # 72-35\n«Falta la escritura»');
  });

  it("shows the field's label and both values of a conflict", async () => {
    const conflict = { fieldKey: 'landArea', keptValue: '1250.5', lostValue: null };

    const item = await renderOne({ kind: 'conflict', ...conflict }, 'es-CO');

    expect(item.body).toContain(
      'Área del terreno: quedó «1.250,5\u00A0m²» en lugar de sin respuesta.',
    );
  });

  it('shows both coordinates of a location conflict', async () => {
    const item = await renderOne({
      kind: 'conflict',
      fieldKey: '$location',
      keptValue: { lat: 10.5, lng: -74.8 },
      lostValue: { lat: 10.6, lng: -74.9 },
    });

    expect(item.body).toContain('kept “10.50000, -74.80000” instead of “10.60000, -74.90000”');
  });

  it("shows a reminder's time in the visit's time zone", async () => {
    const visit = { startsAt: '2027-01-11T15:30:00.000Z', timeZone: 'America/Bogota' };

    expect((await renderOne({ kind: 'visit_reminder', ...visit })).title).toContain('10:30');
  });
});

describe('POST /notifications/read', () => {
  it('marks only the listed notifications', async () => {
    const { client, getPage } = await createInbox(buildAssignments(3));

    await client.post('/notifications/read').send({ ids: [(await getPage()).items[1].id] });

    expect(listReadFlags(await getPage())).toEqual([false, true, false]);
  });

  it('marks only the notifications beyond olderThanCursor', async () => {
    const { client, getPage } = await createInbox(buildAssignments(4));
    const { nextCursor } = await getPage({ limit: 2 });

    await client.post('/notifications/read').send({ ids: [], olderThanCursor: nextCursor });

    expect(listReadFlags(await getPage())).toEqual([false, false, true, true]);
  });

  it("ignores an id when the notification is another user's", async () => {
    const { getPage } = await createInbox(buildAssignments(1));
    const otherInbox = await createInbox([]);

    const ids = [(await getPage()).items[0].id];
    await otherInbox.client.post('/notifications/read').send({ ids });

    expect(listReadFlags(await getPage())).toEqual([false]);
  });
});
