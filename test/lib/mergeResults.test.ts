import type { LocalSummary } from '@/lib/database/appraisals';
import { mergeResults, selectServerAdditions } from '@/lib/list/mergeResults';

function buildItem(id: string, overrides = {}) {
  const createdAt = '2027-01-10T12:00:00.000Z';
  return {
    id,
    createdAt,
    version: 1,
    status: 'assigned',
    dueDate: null,
    ...overrides,
  } as LocalSummary;
}

describe('selectServerAdditions', () => {
  it('omits a row that the phone holds at the same version', () => {
    const result = { items: [buildItem('a')], isOlderThanSync: false };

    expect(selectServerAdditions([result], { a: 1 })).toEqual([]);
  });

  it('keeps an open row that the phone has not downloaded yet', () => {
    const result = { items: [buildItem('a')], isOlderThanSync: false };

    expect(selectServerAdditions([result], {})).toEqual(result.items);
  });

  it('keeps only delivered rows that a later sync left out', () => {
    const deliveredItem = buildItem('b', { status: 'delivered' });
    const result = { items: [buildItem('a'), deliveredItem], isOlderThanSync: true };

    expect(selectServerAdditions([result], {})).toEqual([deliveredItem]);
  });
});

describe('mergeResults', () => {
  const serverItem = buildItem('a', { version: 2, status: 'returned' });

  it("replaces the phone's row with a newer version", () => {
    expect(mergeResults([buildItem('a')], [serverItem], 'newest')).toMatchObject([serverItem]);
  });

  it("keeps the phone's row while it has unsent changes", () => {
    const editedItem = buildItem('a', { hasUnsentChanges: true });

    expect(mergeResults([editedItem], [serverItem], 'newest')).toEqual([editedItem]);
  });
});
