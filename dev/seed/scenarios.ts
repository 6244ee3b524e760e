import { addHours } from 'date-fns';

import { deliverAppraisal } from '../../server/src/appraisals/lifecycle';
import type { AppraisalDocument, FormValues } from '../../server/src/domain/appraisal';
import type { Edit, TransitionAction } from '../../server/src/domain/change';
import { findSemanticField } from '../../server/src/domain/forms/template';
import type { Scenario } from './assignments';
import { hasReviewFindings, pushEdits, type DemoAppraisal } from './demoAppraisal';
import { uploadDocuments } from './documents/uploadDocuments';
import {
  buildFormEdit,
  buildVisitEdit,
  recordCompleteFieldWork,
  recordPartialFieldWork,
} from './fieldWork';
import { uploadPhotos } from './photos';
import type { Timeline } from './timeline';

const RETURN_COMMENT = 'El área no coincide con la escritura y el predial es de un año anterior.';
const FLAG_NOTES: Partial<Record<AppraisalDocument['docType'], string>> = {
  deed: 'El área de la primera hoja es menor que la del formulario.',
  tax_record: 'Adjunta el recibo de este año.',
};

function buildTransition(
  { record }: DemoAppraisal,
  action: TransitionAction,
  comment: string | null = null,
): Edit {
  const payload = {
    action,
    comment,
    expectedStatus: record.status,
    reviewRound: record.reviewRound,
  };
  return { entity: 'statusTransition', op: 'upsert', entityId: record.id, payload };
}

function buildReview(demo: DemoAppraisal, document: AppraisalDocument, flagNote?: string): Edit {
  return {
    entity: 'documentReview',
    op: 'upsert',
    entityId: document.id,
    payload: {
      reviewStatus: flagNote ? 'flagged' : 'reviewed',
      reviewNote: flagNote ?? (document.docType === 'deed' ? 'Área y linderos coinciden' : null),
      reviewRound: demo.record.reviewRound,
    },
  };
}

function getDeedAreaValues(
  { template, record }: DemoAppraisal,
  addedSquareMeters: number,
): FormValues {
  const key = findSemanticField(template, 'deedArea')?.key;
  return key ? { [key]: String(Number(record.formData[key]) + addedSquareMeters) } : {};
}

/** Submits with an area that contradicts the deed; the specialist flags it and returns the appraisal. */
async function runReturnScenario(
  demo: DemoAppraisal,
  timeline: Timeline,
  shouldResubmit: boolean,
): Promise<void> {
  const correctValues = getDeedAreaValues(demo, 0);
  await pushEdits(demo, demo.appraiser, timeline.submit, [
    buildFormEdit(demo, getDeedAreaValues(demo, 14), timeline.submit),
    buildTransition(demo, 'submit'),
  ]);
  await pushEdits(demo, demo.specialist, timeline.decide, [
    ...demo.record.documents.map((document) =>
      buildReview(demo, document, FLAG_NOTES[document.docType]),
    ),
    buildTransition(demo, 'return', RETURN_COMMENT),
  ]);
  if (!shouldResubmit) return;
  const deletions = demo.record.documents
    .filter((document) => document.flagged)
    .map((document): Edit => ({
      entity: 'document',
      op: 'delete',
      entityId: document.id,
      payload: null,
    }));
  await pushEdits(demo, demo.appraiser, timeline.resubmit, [
    buildFormEdit(demo, correctValues, timeline.resubmit),
    ...(await uploadDocuments(demo, ['deed', 'tax_record'], {
      ...demo.record.formData,
      ...correctValues,
    })),
    ...deletions,
    buildTransition(demo, 'submit', 'Corregí el área y reemplacé los dos documentos.'),
  ]);
}

export async function runScenario(
  demo: DemoAppraisal,
  scenario: Scenario,
  timeline: Timeline,
): Promise<void> {
  if (scenario === 'assigned') return;
  await pushEdits(demo, demo.appraiser, timeline.schedule, [
    buildVisitEdit(demo, timeline.visit, 'planned'),
    ...(await uploadPhotos(demo, scenario === 'scheduled' ? 1 : 0, timeline.schedule)),
  ]);
  if (scenario === 'scheduled') return;
  if (scenario === 'visited') return recordPartialFieldWork(demo, timeline.visit);

  await recordCompleteFieldWork(demo, timeline.visit);
  if (scenario === 'ready_to_submit') return;
  if (scenario === 'returned' || scenario === 'resubmitted') {
    return runReturnScenario(demo, timeline, scenario === 'resubmitted');
  }

  const hasAreaMismatch = scenario === 'in_review' && hasReviewFindings(demo.variant);
  await pushEdits(demo, demo.appraiser, timeline.submit, [
    ...(hasAreaMismatch ? [buildFormEdit(demo, getDeedAreaValues(demo, 30), timeline.submit)] : []),
    buildTransition(demo, 'submit'),
  ]);
  const reviews = demo.record.documents.map((document) => buildReview(demo, document));
  if (scenario === 'in_review') {
    return pushEdits(
      demo,
      demo.specialist,
      addHours(timeline.submit, 1),
      reviews.slice(0, demo.variant % 2),
    );
  }
  await pushEdits(demo, demo.specialist, timeline.decide, [
    ...reviews,
    buildTransition(demo, 'approve'),
  ]);
  if (scenario === 'delivered') {
    await deliverAppraisal(demo.dependencies.database, demo.record.id, timeline.deliver);
  }
}
