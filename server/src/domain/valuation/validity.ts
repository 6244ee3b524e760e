import type { FormValues } from '../appraisal';
import { getSemanticValue, isCalendarDate } from '../forms/formValues';
import type { TemplateDefinition } from '../forms/template';

/** A day that the target month lacks becomes its last day. */
function addMonths(date: string, monthCount: number): string {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const lastDay = new Date(Date.UTC(year, month + monthCount, 0)).getUTCDate();
  const result = new Date(Date.UTC(year, month - 1 + monthCount, Math.min(day, lastDay)));
  return result.toISOString().slice(0, 10);
}

/** The entered date, or else validityMonths after the valuation date or the approval date. */
export function getValidUntil(
  template: TemplateDefinition,
  formData: FormValues,
  approvalDate: string | null,
): string | null {
  const enteredDate = getSemanticValue(template, formData, 'validUntil');
  if (isCalendarDate(enteredDate)) return enteredDate;
  const valuationDate = getSemanticValue(template, formData, 'valuationDate');
  const startDate = isCalendarDate(valuationDate) ? valuationDate : approvalDate;
  const { validityMonths } = template.valuation;
  return startDate && validityMonths ? addMonths(startDate, validityMonths) : null;
}
