import type { FormValues, FullAppraisal, JsonValue } from '../appraisal';
import { isSameValue } from '../formMerge';
import { isEmptyValue } from '../forms/formValues';
import type { TemplateDefinition, TemplateField } from '../forms/template';

export interface FieldDifference {
  field: TemplateField;
  previousValue: JsonValue;
  currentValue: JsonValue;
}

export interface FileDifference {
  addedIds: string[];
  removedCount: number;
}

export interface ResubmissionDiff {
  /** The comment with which the previous round was returned. */
  returnComment: string | null;
  previousFormData: FormValues;
  fields: FieldDifference[];
  photos: FileDifference;
  documents: FileDifference;
  isLocationChanged: boolean;
}

function compareFileIds(previousIds: string[], currentIds: string[]): FileDifference {
  return {
    addedIds: currentIds.filter((id) => !previousIds.includes(id)),
    removedCount: previousIds.filter((id) => !currentIds.includes(id)).length,
  };
}

function readAnswer(formData: FormValues, key: string): JsonValue {
  const value = formData[key] ?? null;
  return isEmptyValue(value) ? null : value;
}

/** Compares the latest submission with the one before it. Null in the first review round. */
export function getResubmissionDiff(
  appraisal: FullAppraisal,
  template: TemplateDefinition,
): ResubmissionDiff | null {
  const { submissions, stageEvents, reviewRound, locationCapturedAt } = appraisal;
  const current = submissions.find((item) => item.reviewRound === reviewRound);
  const previous = submissions.find((item) => item.reviewRound === reviewRound - 1);
  const returnEvent = stageEvents.find(
    (event) => event.stage === 'returned' && event.reviewRound === reviewRound - 1,
  );
  if (!current || !previous || !returnEvent) return null;

  const fields = template.fields
    .map((field) => ({
      field,
      previousValue: readAnswer(previous.formData, field.key),
      currentValue: readAnswer(current.formData, field.key),
    }))
    .filter((item) => !isSameValue(item.previousValue, item.currentValue));
  return {
    returnComment: returnEvent.comment,
    previousFormData: previous.formData,
    fields,
    photos: compareFileIds(previous.photoIds, current.photoIds),
    documents: compareFileIds(previous.documentIds, current.documentIds),
    isLocationChanged: locationCapturedAt !== null && locationCapturedAt > returnEvent.at,
  };
}
