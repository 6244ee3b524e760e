import type { TemplateField } from '@domain/forms/template';
import { formatIdentifier } from '@domain/identifiers/identifierFormat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { type OpenForm, useFormState, useOpenForm } from '@/context/FormContext';

function getSuggestion(
  { semanticType }: TemplateField,
  { client, countryCode }: OpenForm,
): string | null {
  if (semanticType === 'ownerName') return client.name;
  if (semanticType !== 'ownerTaxId' || !client.taxId) return null;
  return formatIdentifier(client.taxId, 'tax_id', countryCode);
}

/** The client is often the buyer and not the owner, so the details are offered, never filled in. */
export function ClientSuggestion({ field }: { field: TemplateField }): ReactNode {
  const { t } = useTranslation('form');
  const form = useOpenForm();
  const suggestion = getSuggestion(field, form);
  const isOffered = useFormState((state) => suggestion !== null && !state.values[field.key]);
  if (!isOffered) return null;
  return (
    <Button
      variant="text"
      isCompact
      icon="person-outline"
      label={t('useClient', { suggestion })}
      onPress={() => form.store.setValue(field.key, suggestion)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginVertical: -SPACING.sm },
});
