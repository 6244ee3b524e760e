import type { JsonValue } from '@domain/appraisal';
import type { FieldRules } from '@domain/forms/template';

import type { FieldFrameProps } from '@/components/ui/FieldFrame';

/** What every input takes, for a template field and for a column of a block or comparable. */
export interface InputProps {
  field: FieldRules;
  frame: FieldFrameProps;
  value: JsonValue;
  onChange: (value: JsonValue) => void;
  /** Called on blur, or after a choice. The field shows its error from then on. */
  onFinish: () => void;
}
