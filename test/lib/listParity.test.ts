import { fetchServerPage, readLocalPage } from '@/lib/list/pages';
import type { UserSession } from '@/lib/session/userSession';
import { APPRAISAL_STATUSES, PROPERTY_TYPES } from '@domain/appraisal';
import { LIST_SORTS, sortAppraisals, type ListCriteria } from '@domain/appraisalList';

import {
  buildSampleFields,
  buildSampleQuery,
  createRandom,
} from '../../server/test/support/searchSamples';
import { fixtures, openTestSession } from '../support/testBackend';

const SEED = 20_270_111;
const ROWS_PER_BANK = 150;
const CASE_COUNT = 200;
const NOISE_CHARACTERS = [...`%_*?[]\\'"#.-|/ ñÁ0ºß李😀`];

async function listLocalItems({ database }: UserSession, criteria: ListCriteria) {
  let page = await readLocalPage(database, criteria, null);
  const items = [...page.items];
  while (page.nextPosition) {
    page = await readLocalPage(database, criteria, page.nextPosition);
    items.push(...page.items);
  }
  return items;
}

async function listServerItems({ api }: UserSession, criteria: ListCriteria) {
  let page = await fetchServerPage(api, criteria, null);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchServerPage(api, criteria, page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

const listIds = (items: { id: string }[]) => items.map((item) => item.id);

it('returns the same ids in the same order from SQLite, PostgreSQL and the merge', async () => {
  const random = createRandom(SEED);
  const { nextInteger, pickItem } = random;
  const pickSometimes = <Item>(items: readonly Item[]) =>
    nextInteger(5) === 0 ? pickItem(items) : null;
  const appraiser = await fixtures.createUser('appraiser');
  const banks = [await fixtures.createBank(), await fixtures.createBank({ countryCode: 'BR' })];
  // Few distinct dates, so that most rows tie on the sort keys.
  const rows = Array.from({ length: banks.length * ROWS_PER_BANK }, (_, index) => ({
    ...buildSampleFields(random, index),
    status: pickItem(APPRAISAL_STATUSES),
    dueDate: pickItem([null, '2027-01-05', '2027-01-10', '2027-02-01']),
    createdAt: `2026-0${1 + nextInteger(9)}-15T12:00:00.00${nextInteger(3)}Z`,
  }));
  await fixtures.createAppraisals({ appraiser, bank: banks[0] }, rows.slice(0, ROWS_PER_BANK));
  await fixtures.createAppraisals({ appraiser, bank: banks[1] }, rows.slice(ROWS_PER_BANK));
  const { session } = await openTestSession(appraiser);

  let matchedCaseCount = 0;
  for (let index = 0; index < CASE_COUNT; index++) {
    const characters = nextInteger(8) === 0 ? [] : [...buildSampleQuery(random, pickItem(rows))];
    characters.splice(nextInteger(12), 0, pickSometimes(NOISE_CHARACTERS) ?? '');
    const criteria = {
      queryText: characters.join('').trim(),
      status: pickSometimes(APPRAISAL_STATUSES),
      bankId: pickSometimes(banks)?.id ?? null,
      propertyType: pickSometimes(PROPERTY_TYPES),
      overdueOn: pickSometimes(['2027-01-10', '2027-03-01']),
      sort: pickItem(LIST_SORTS),
    };

    const serverItems = await listServerItems(session, criteria);
    const localItems = await listLocalItems(session, criteria);

    const expectedIds = listIds(serverItems);
    expect({ criteria, ids: listIds(localItems) }).toEqual({ criteria, ids: expectedIds });
    expect(listIds(sortAppraisals(localItems.reverse(), criteria.sort))).toEqual(expectedIds);
    if (expectedIds.length > 0) matchedCaseCount++;
  }
  expect(matchedCaseCount).toBeGreaterThan(CASE_COUNT / 3);
});
