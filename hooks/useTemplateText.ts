import { translateTemplateText } from '@domain/forms/template';

import { useOpenForm } from '@/context/FormContext';
import { useLocale } from '@/context/LocaleContext';

/** Returns a function that translates a label, hint or option of the open form. */
export function useTemplateText(): (text: string) => string {
  const { template } = useOpenForm();
  const { language } = useLocale();
  return (text) => translateTemplateText(template, text, language);
}
