import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/spacing';
import { useDocumentTypeName } from '@/hooks/useDocumentTypeName';
import { DOCUMENT_TYPES, type DocumentType } from '@domain/appraisal';

interface DocumentTypeChipsProps {
  countryCode: string;
  value: DocumentType;
  onChange: (docType: DocumentType) => void;
}

export function DocumentTypeChips({
  countryCode,
  value,
  onChange,
}: DocumentTypeChipsProps): ReactNode {
  const { t } = useTranslation('documents');
  const getTypeName = useDocumentTypeName(countryCode);
  return (
    <View role="radiogroup" aria-label={t('typeLabel')} style={styles.chips}>
      {DOCUMENT_TYPES.map((docType) => (
        <Chip
          key={docType}
          label={getTypeName(docType)}
          isSelected={docType === value}
          onPress={() => onChange(docType)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
