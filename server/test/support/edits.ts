import { randomUUID } from 'node:crypto';

import type { AppraisalSummary, FormValues } from '../../src/domain/appraisal';
import type { Change, Edit, TransitionAction } from '../../src/domain/change';

type Target = Pick<AppraisalSummary, 'id' | 'version' | 'status' | 'reviewRound'>;

export function buildChange(appraisal: Pick<Target, 'id' | 'version'>, edit: Edit): Change {
  const editedAt = new Date().toISOString();
  return {
    ...edit,
    id: randomUUID(),
    appraisalId: appraisal.id,
    baseVersion: appraisal.version,
    editedAt,
  };
}

export function buildFormEdit(
  appraisal: Pick<Target, 'id'>,
  values: FormValues,
  editedAt = new Date().toISOString(),
): Edit {
  const entries = Object.entries(values).map(([key, value]) => [key, { value, editedAt }]);
  const payload = { fields: Object.fromEntries(entries) };
  return { entity: 'form', op: 'upsert', entityId: appraisal.id, payload };
}

export function buildLocationEdit(appraisal: Pick<Target, 'id'>, overrides = {}): Edit {
  const payload = {
    lat: 10.9878,
    lng: -74.8076,
    gpsAccuracyM: 8,
    locationCapturedAt: new Date().toISOString(),
    locationSource: 'gps' as const,
    locationMocked: false,
    ...overrides,
  };
  return { entity: 'location', op: 'upsert', entityId: appraisal.id, payload };
}

export function buildVisitEdit(overrides = {}, visitId: string = randomUUID()): Edit {
  const payload = {
    startsAt: new Date().toISOString(),
    timeZone: 'America/Bogota',
    durationMin: 60,
    contactNote: '',
    status: 'planned' as const,
    ...overrides,
  };
  return { entity: 'visit', op: 'upsert', entityId: visitId, payload };
}

export function buildPhotoEdit(overrides = {}, photoId: string = randomUUID()): Edit {
  const payload = {
    category: 'facade' as const,
    caption: '',
    width: 64,
    height: 48,
    takenAt: new Date().toISOString(),
    lat: null,
    lng: null,
    origin: 'camera' as const,
    ...overrides,
  };
  return { entity: 'photo', op: 'upsert', entityId: photoId, payload };
}

export function buildTransitionEdit(
  appraisal: Omit<Target, 'version'>,
  action: TransitionAction,
  comment: string | null = action === 'return' ? 'The area does not match the deed.' : null,
): Edit {
  const { id, status, reviewRound } = appraisal;
  const payload = { action, expectedStatus: status, reviewRound, comment };
  return { entity: 'statusTransition', op: 'upsert', entityId: id, payload };
}
