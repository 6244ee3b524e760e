import { describe, expect, it } from 'vitest';

import type { FullAppraisal } from '../../src/domain/appraisal';
import type { Edit } from '../../src/domain/change';
import { applyChange } from '../../src/domain/edits/applyChange';
import { buildChange, buildPhotoEdit, buildVisitEdit } from '../support/edits';
import { buildTestTemplate } from '../support/testTemplate';

const ASSIGNED_APPRAISAL = {
  id: 'appraisal',
  version: 1,
  status: 'assigned',
  statusChangedAt: '2026-01-01T00:00:00.000Z',
  reviewRound: 0,
  mainPhotoId: null,
  photos: [],
  visits: [],
  stageEvents: [],
} as unknown as FullAppraisal;

const CONTEXT = {
  actor: { id: 'user', name: 'Camila', role: 'appraiser' as const, bankId: null },
  template: buildTestTemplate('house'),
  now: '2026-01-02T00:00:00.000Z',
  storedFile: null,
};

function applyEdits(...edits: Edit[]) {
  return edits.reduce(
    (appraisal, edit) =>
      applyChange(appraisal, buildChange(appraisal, edit), CONTEXT) as FullAppraisal,
    ASSIGNED_APPRAISAL,
  );
}

describe('photos', () => {
  const addThree = ['a', 'b', 'c'].map((id) => buildPhotoEdit({}, id));
  const buildDeletion = (entityId: string): Edit => ({
    entity: 'photo',
    op: 'delete',
    entityId,
    payload: null,
  });
  const buildStar = (entityId: string): Edit => ({
    entity: 'mainPhoto',
    op: 'upsert',
    entityId,
    payload: {},
  });
  const listIds = (appraisal: FullAppraisal) => appraisal.photos.map((photo) => photo.id);

  it.each([
    ['the first photo added', [], 'a'],
    ['the next one when the main photo is deleted', [buildStar('b'), buildDeletion('b')], 'c'],
    [
      'the first one when the deleted main photo was last',
      [buildStar('c'), buildDeletion('c')],
      'a',
    ],
    ['unchanged when a deleted photo is starred', [buildDeletion('c'), buildStar('c')], 'a'],
    ['null when none is left', ['a', 'b', 'c'].map(buildDeletion), null],
  ])('the main photo is %s', (_name, edits, expected) => {
    expect(applyEdits(...addThree, ...edits).mainPhotoId).toBe(expected);
  });

  it('puts photos that a reorder does not name after those that it names', () => {
    const payload = { category: 'facade' as const, photoIds: ['c', 'a'] };

    const appraisal = applyEdits(...addThree, {
      entity: 'photoOrder',
      op: 'upsert',
      entityId: 'appraisal',
      payload,
    });

    expect(listIds(appraisal)).toEqual(['c', 'a', 'b']);
  });

  it('renumbers both categories when a photo moves', () => {
    const move: Edit = {
      entity: 'photoDetails',
      op: 'upsert',
      entityId: 'a',
      payload: { category: 'kitchen' },
    };

    const { photos } = applyEdits(...addThree, move);

    expect(photos.map(({ id, order }) => [id, order])).toEqual([
      ['b', 0],
      ['c', 1],
      ['a', 0],
    ]);
  });
});

describe('visits', () => {
  it.each([
    ['a planned visit', [['a', 'planned']], ['scheduled']],
    ['a visit recorded as done', [['a', 'done']], ['scheduled', 'visited']],
    [
      'cancelling the only visit',
      [
        ['a', 'planned'],
        ['a', 'cancelled'],
      ],
      ['scheduled', 'assigned'],
    ],
    [
      'cancelling one of two visits',
      [
        ['a', 'planned'],
        ['b', 'planned'],
        ['a', 'cancelled'],
      ],
      ['scheduled'],
    ],
  ])('%s writes the matching stages', (_name, steps, expectedStages) => {
    const appraisal = applyEdits(...steps.map(([id, status]) => buildVisitEdit({ status }, id)));

    expect(appraisal.stageEvents.map((event) => event.stage)).toEqual(expectedStages);
  });

  it('refuses to reopen a done visit', () => {
    const result = applyEdits(buildVisitEdit({ status: 'done' }, 'a'), buildVisitEdit({}, 'a'));

    expect(result).toEqual({ rejectionCode: 'visit_closed' });
  });
});
