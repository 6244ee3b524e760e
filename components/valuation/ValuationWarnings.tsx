import type { ReactNode } from 'react';

import { FieldNote } from '@/components/form/FieldNote';
import { useFormState } from '@/context/FormContext';
import { useValuationWarningText } from '@/hooks/useValuationWarningText';

/** Without `subject`, every warning. */
export function ValuationWarnings({
  subject,
}: {
  subject?: 'comparables' | 'conclusion';
}): ReactNode {
  const describeWarning = useValuationWarningText();
  return useFormState((state) => state.valuation.warnings)
    .filter(
      (warning) => !subject || subject === ('difference' in warning ? 'conclusion' : 'comparables'),
    )
    .map(describeWarning)
    .map((text) => <FieldNote key={text} tone="warning" text={text} />);
}
