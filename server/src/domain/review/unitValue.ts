import Big from 'big.js';

import type { FormValues } from '../appraisal';
import type { TemplateDefinition } from '../forms/template';
import { getSubjectArea, roundUnitValue } from '../valuation/marketApproach';

/** `amount` per m² of the area that the market approach values. Null without that area. */
export function calculateUnitValue(
  template: TemplateDefinition,
  formData: FormValues,
  { amount, currencyCode }: { amount: string; currencyCode: string },
): string | null {
  const area = getSubjectArea(template, formData);
  return area && roundUnitValue(new Big(amount).div(area), currencyCode).toFixed();
}
