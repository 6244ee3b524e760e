import type { FullAppraisal } from '../appraisal';
import type { ChangeOf } from '../change';
import type { EditContext, EditResult } from './editResult';

/** Drafts may hold invalid values: field rules apply at submit. */
export function applyFormEdit(
  appraisal: FullAppraisal,
  change: ChangeOf<'form'>,
  { template }: EditContext,
): EditResult {
  const fieldKeys = new Set(template.fields.map((field) => field.key));
  const values = new Map(Object.entries(appraisal.formData));
  for (const [fieldKey, { value }] of Object.entries(change.payload.fields)) {
    if (!fieldKeys.has(fieldKey)) return { rejectionCode: 'unknown_field' };
    if (value === null) values.delete(fieldKey);
    else values.set(fieldKey, value);
  }
  return { ...appraisal, formData: Object.fromEntries(values) };
}
