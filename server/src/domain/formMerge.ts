import type { FormValues, JsonValue } from './appraisal';
import type { FieldEdit } from './change';

/** The location merges as one atomic field under this key, which no template field can have. */
export const LOCATION_FIELD_KEY = '$location';

/** The last write of one field: the record version that it produced, when, and from which device. */
interface FieldStamp {
  version: number;
  editedAt: string;
  deviceId: string;
}

export type FieldStamps = Record<string, FieldStamp>;

export interface FieldConflict {
  fieldKey: string;
  keptValue: JsonValue;
  lostValue: JsonValue;
}

interface MergeInput {
  currentValues: FormValues;
  stamps: FieldStamps;
  edits: Record<string, FieldEdit>;
  baseVersion: number;
  nextVersion: number;
  deviceId: string;
  now: string;
}

interface MergeResult {
  winningEdits: Record<string, FieldEdit>;
  stamps: FieldStamps;
  conflicts: FieldConflict[];
}

/** Compares by content. Key order is ignored because jsonb does not keep it. */
export function isSameValue(left: JsonValue | undefined, right: JsonValue | undefined): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || left === null || right === null) {
    return (left ?? null) === (right ?? null);
  }
  if (Array.isArray(left) !== Array.isArray(right)) return false;
  const leftEntries = Object.entries(left);
  const rightValues = new Map(Object.entries(right));
  return (
    leftEntries.length === rightValues.size &&
    leftEntries.every(
      ([key, value]) => rightValues.has(key) && isSameValue(value, rightValues.get(key)),
    )
  );
}

/**
 * Decides which edits apply. An edit applies unless another device wrote the same field after
 * baseVersion; only then do edit times decide, and the losing value is reported as a conflict.
 */
export function mergeFieldEdits(input: MergeInput): MergeResult {
  const { currentValues, edits, baseVersion, nextVersion, deviceId, now } = input;
  const result: MergeResult = { winningEdits: {}, stamps: { ...input.stamps }, conflicts: [] };
  for (const [fieldKey, edit] of Object.entries(edits)) {
    // A time in the future would beat every later edit.
    const editedAt = edit.editedAt > now ? now : edit.editedAt;
    const stamp = input.stamps[fieldKey];
    const currentValue = currentValues[fieldKey] ?? null;
    const isConcurrent = stamp && stamp.version > baseVersion && stamp.deviceId !== deviceId;
    const isWinner = !isConcurrent || editedAt >= stamp.editedAt;
    if (isConcurrent && !isSameValue(currentValue, edit.value)) {
      result.conflicts.push({
        fieldKey,
        keptValue: isWinner ? edit.value : currentValue,
        lostValue: isWinner ? currentValue : edit.value,
      });
    }
    if (isWinner) {
      result.winningEdits[fieldKey] = edit;
      result.stamps[fieldKey] = { version: nextVersion, editedAt, deviceId };
    }
  }
  return result;
}
