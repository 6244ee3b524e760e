import type { WorkingFormat } from '@domain/valuation/working';

import { useFormState } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';

/** The open form's valuation currency and the device's locale. */
export function useWorkingFormat(): WorkingFormat {
  const currencyCode = useFormState((state) => state.valuation.currencyCode);
  return { currencyCode, locale: useLocale().deviceLocaleTag };
}
