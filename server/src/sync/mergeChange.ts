import type { FullAppraisal } from '../domain/appraisal';
import type { Change } from '../domain/change';
import {
  LOCATION_FIELD_KEY,
  mergeFieldEdits,
  type FieldConflict,
  type FieldStamps,
} from '../domain/formMerge';
import { getCapturedLocation } from '../domain/location';

interface MergeContext {
  appraisal: FullAppraisal;
  stamps: FieldStamps;
  deviceId: string;
  now: string;
}

interface MergedChange {
  /** The change with each value that lost replaced by the current one. */
  change: Change;
  stamps: FieldStamps;
  conflicts: FieldConflict[];
}

/** Resolves a form or location change against concurrent edits; other changes pass through. */
export function mergeChange(change: Change, { appraisal, ...context }: MergeContext): MergedChange {
  const input = { ...context, baseVersion: change.baseVersion, nextVersion: appraisal.version + 1 };
  if (change.entity === 'form') {
    const { winningEdits, ...merge } = mergeFieldEdits({
      ...input,
      currentValues: appraisal.formData,
      edits: change.payload.fields,
    });
    return { ...merge, change: { ...change, payload: { fields: winningEdits } } };
  }
  if (change.entity === 'location') {
    const currentLocation = getCapturedLocation(appraisal);
    const { winningEdits, ...merge } = mergeFieldEdits({
      ...input,
      currentValues: { [LOCATION_FIELD_KEY]: currentLocation && { ...currentLocation } },
      edits: { [LOCATION_FIELD_KEY]: { value: { ...change.payload }, editedAt: change.editedAt } },
    });
    const hasLost = !(LOCATION_FIELD_KEY in winningEdits);
    const payload = hasLost && currentLocation ? currentLocation : change.payload;
    return { ...merge, change: { ...change, payload } };
  }
  return { change, stamps: context.stamps, conflicts: [] };
}
