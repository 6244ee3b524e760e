import { useTranslation } from 'react-i18next';

import { getVocabulary } from '@/locales/vocabulary';
import type { DocumentType } from '@domain/appraisal';

/** Returns a function that names a document type as the appraisal's country does. */
export function useDocumentTypeName(countryCode: string): (docType: DocumentType) => string {
  const { t } = useTranslation('documents');
  // The vocabulary holds Spanish terms only; Brazil's names are the keys that end in _BR.
  return (docType) =>
    t(`type.${docType}`, {
      ...getVocabulary(countryCode),
      context: countryCode === 'BR' ? 'BR' : undefined,
    });
}
