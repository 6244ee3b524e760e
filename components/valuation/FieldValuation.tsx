import type { TemplateField } from '@domain/forms/template';
import { formatMoney } from '@domain/numbers/numberFormat';
import { formatRateEquation } from '@domain/valuation/amountFormat';
import { describeLandValue, listMarketSteps } from '@domain/valuation/working';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/form/ChipGroup';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';
import { useWorkingFormat } from '@/hooks/useWorkingFormat';

import { ComparableChart } from './ComparableChart';
import { ValuationWarnings } from './ValuationWarnings';
import { WorkingList } from './WorkingList';

function LandWorking(): ReactNode {
  const format = useWorkingFormat();
  const land = useFormState((state) => state.valuation.cost?.land);
  return land && <WorkingList steps={[describeLandValue(land, format)]} />;
}

function MarketWorking(): ReactNode {
  const format = useWorkingFormat();
  const market = useFormState((state) => state.valuation.market);
  if (!market) return null;
  return (
    <>
      {market.comparables.length > 1 && <ComparableChart market={market} />}
      <WorkingList steps={listMarketSteps(market, format)} />
      <ValuationWarnings subject="comparables" />
    </>
  );
}

function BackOfficeRate(): ReactNode {
  const { t } = useTranslation('valuation');
  const { countryCode } = useOpenForm();
  const { deviceLocaleTag, formatter } = useLocale();
  const rate = useFormState((state) => state.backOfficeRate);
  return (
    <AppText variant="meta" color="secondaryText">
      {rate
        ? t('backOfficeRate', {
            rate: formatRateEquation(rate, countryCode, deviceLocaleTag),
            date: formatter.formatDate(rate.rateDate),
          })
        : t('noBackOfficeRate')}
    </AppText>
  );
}

/** Offers each approach's value as the concluded value. */
function ApproachChoices({ fieldKey }: { fieldKey: string }): ReactNode {
  const { t } = useTranslation('valuation');
  const { store } = useOpenForm();
  const { currencyCode, locale } = useWorkingFormat();
  const valuation = useFormState((state) => state.valuation);
  const concludedValue = useFormState((state) => state.values[fieldKey]);
  const chips = (['cost', 'market'] as const).map((approach) => {
    const value = valuation[approach]?.value;
    return (
      value && (
        <Chip
          key={approach}
          label={t(`useApproach.${approach}`, { value: formatMoney(value, currencyCode, locale) })}
          isSelected={value === concludedValue}
          onPress={() => store.setValue(fieldKey, value)}
        />
      )
    );
  });
  return (
    <>
      {chips.some(Boolean) && <ChipGroup>{chips}</ChipGroup>}
      <ValuationWarnings subject="conclusion" />
    </>
  );
}

/** The part of the valuation that belongs under a field, if any. */
export function FieldValuation({ field }: { field: TemplateField }): ReactNode {
  const { isEditable } = useOpenForm();
  if (field.type === 'comparables') return <MarketWorking />;
  if (field.semanticType === 'landUnitValue') return <LandWorking />;
  if (!isEditable) return null;
  if (field.semanticType === 'exchangeRate') return <BackOfficeRate />;
  return field.semanticType === 'concludedValue' && <ApproachChoices fieldKey={field.key} />;
}
