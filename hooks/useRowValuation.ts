import { formatArea, formatFractionAsPercent, formatMoney } from '@domain/numbers/numberFormat';
import { describeUnitValue, listBlockSteps, type WorkingStep } from '@domain/valuation/working';
import { useTranslation } from 'react-i18next';

import { useFormState } from '@/context/FormContext';

import { useWorkingFormat } from './useWorkingFormat';

export type RowType = 'building_blocks' | 'comparables';

/** One row's result and working; null while the row is incomplete. */
export function useRowValuation(
  rowType: RowType,
  rowIndex: number,
): { summary: string; steps: WorkingStep[] } | null {
  const { t } = useTranslation('valuation');
  const format = useWorkingFormat();
  const item = useFormState(({ valuation }) => {
    const items =
      rowType === 'building_blocks' ? valuation.cost?.blocks : valuation.market?.comparables;
    return items?.find((candidate) => candidate.rowIndex === rowIndex);
  });
  if (!item) return null;

  const area = formatArea(item.area, format.locale);
  if ('unitValue' in item) {
    const step = describeUnitValue(item, format);
    return { summary: t('comparables.summary', { area, unitValue: step.result }), steps: [step] };
  }
  const summary = t('building_blocks.summary', {
    value: formatMoney(item.value, format.currencyCode, format.locale),
    depreciation: formatFractionAsPercent(item.depreciation, format.locale),
  });
  return { summary, steps: listBlockSteps(item, format) };
}
