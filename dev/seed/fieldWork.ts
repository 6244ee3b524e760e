import { randomUUID } from 'node:crypto';

import { addMinutes, format } from 'date-fns';

import type { FormValues, VisitStatus } from '../../server/src/domain/appraisal';
import type { Edit } from '../../server/src/domain/change';
import { readText } from '../../server/src/domain/forms/formValues';
import { findSemanticField } from '../../server/src/domain/forms/template';
import { getMinimumPhotoCount } from '../../server/src/domain/submitRequirements';
import { buildCompleteFormData } from '../../server/test/support/formData';
import { COUNTRY_SAMPLES } from '../../server/test/support/formSamples';
import { hasReviewFindings, pushEdits, type DemoAppraisal } from './demoAppraisal';
import type { SampleDocumentType } from './documents/createSamplePdf';
import { uploadDocuments } from './documents/uploadDocuments';
import { selectCyclic } from './drawings/svg';
import { uploadPhotos } from './photos';

const VISIT_DURATION_MIN = 60;
const CONTACT_NOTES = [
  'Llamar al llegar',
  'Anunciarse en portería',
  'Las llaves las tiene la vecina',
  'Timbre 2; hay un perro en el patio',
] as const;

export function buildVisitEdit(demo: DemoAppraisal, startsAt: Date, status: VisitStatus): Edit {
  return {
    entity: 'visit',
    op: 'upsert',
    entityId: demo.record.visits[0]?.id ?? randomUUID(),
    payload: {
      startsAt: startsAt.toISOString(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      durationMin: VISIT_DURATION_MIN,
      contactNote: selectCyclic(CONTACT_NOTES, demo.variant),
      status,
    },
  };
}

export function buildFormEdit(demo: DemoAppraisal, formData: FormValues, at: Date): Edit {
  const fields = Object.entries(formData).map(([key, value]) => [
    key,
    { value, editedAt: at.toISOString() },
  ]);
  return {
    entity: 'form',
    op: 'upsert',
    entityId: demo.record.id,
    payload: { fields: Object.fromEntries(fields) },
  };
}

function buildFormData(
  { template, record, variant, neighborhood }: DemoAppraisal,
  visitAt: Date,
): FormValues {
  const formData = buildCompleteFormData(template, record.countryCode, variant);
  const isHome = record.propertyType === 'house' || record.propertyType === 'apartment';
  const ownerField = findSemanticField(template, 'ownerName');
  if (ownerField && isHome) formData[ownerField.key] = record.clientName;
  const taxIdField = findSemanticField(template, 'ownerTaxId');
  const personalTaxId = COUNTRY_SAMPLES[record.countryCode]?.texts.ownerTaxId?.[0];
  if (taxIdField && isHome && personalTaxId) formData[taxIdField.key] = personalTaxId;
  const registryField = findSemanticField(template, 'registryNumber');
  if (registryField) {
    const sampleNumber = readText(formData[registryField.key]);
    formData[registryField.key] = sampleNumber.replace(
      /\d{4,}/,
      (digits) => digits.slice(0, -3) + (137 + variant * 17),
    );
  }
  if ('neighborhood' in formData) formData.neighborhood = neighborhood;
  for (const semanticType of ['valuationDate', 'exchangeRateDate'] as const) {
    const dateField = findSemanticField(template, semanticType);
    if (dateField) formData[dateField.key] = format(visitAt, 'yyyy-MM-dd');
  }
  return formData;
}

function buildLocationEdit({ record, lat, lng, variant }: DemoAppraisal, at: Date): Edit {
  const isManual = hasReviewFindings(variant);
  return {
    entity: 'location',
    op: 'upsert',
    entityId: record.id,
    payload: {
      lat,
      lng,
      gpsAccuracyM: isManual ? null : 4 + (variant % 9),
      locationCapturedAt: at.toISOString(),
      locationSource: isManual ? 'manual' : 'gps',
      locationMocked: false,
    },
  };
}

/** Marks the visit done, with part of the form, four photos and the deed. */
export async function recordPartialFieldWork(demo: DemoAppraisal, visitAt: Date): Promise<void> {
  const at = addMinutes(visitAt, VISIT_DURATION_MIN);
  const formData = buildFormData(demo, visitAt);
  const entries = Object.entries(formData);
  await pushEdits(demo, demo.appraiser, at, [
    buildVisitEdit(demo, visitAt, 'done'),
    buildFormEdit(demo, Object.fromEntries(entries.slice(0, entries.length / 2)), at),
    ...(await uploadPhotos(demo, 4, visitAt)),
    ...(await uploadDocuments(demo, ['deed'], formData)),
  ]);
}

/** Meets every submit requirement. */
export async function recordCompleteFieldWork(demo: DemoAppraisal, visitAt: Date): Promise<void> {
  const at = addMinutes(visitAt, VISIT_DURATION_MIN);
  const formData = buildFormData(demo, visitAt);
  const docTypes: SampleDocumentType[] = ['deed', 'tax_record', 'id'];
  const hasPlan =
    demo.record.propertyType === 'house' || demo.template.requiredDocumentTypes.includes('plan');
  await pushEdits(demo, demo.appraiser, at, [
    buildVisitEdit(demo, visitAt, 'done'),
    buildFormEdit(demo, formData, at),
    buildLocationEdit(demo, visitAt),
    ...(await uploadPhotos(demo, getMinimumPhotoCount(demo.template), visitAt)),
    ...(await uploadDocuments(demo, hasPlan ? [...docTypes, 'plan'] : docTypes, formData)),
  ]);
}
