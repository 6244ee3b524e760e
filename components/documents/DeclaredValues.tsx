import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/spacing';
import { useLocale } from '@/context/LocaleContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';
import type { DocumentType } from '@domain/appraisal';
import { formatFieldValue } from '@domain/forms/fieldFormat';
import {
  findSemanticField,
  translateTemplateText,
  type SemanticType,
} from '@domain/forms/template';

const CHECKED_VALUES: Record<DocumentType, SemanticType[]> = {
  deed: ['registryNumber', 'deedArea', 'ownerName'],
  tax_record: ['registryNumber', 'cadastralNumber', 'deedArea', 'ownerName'],
  plan: ['deedArea', 'builtArea'],
  id: ['ownerName', 'ownerTaxId'],
  other: ['registryNumber', 'deedArea', 'ownerName'],
};

interface DeclaredValuesProps {
  workspace: AppraisalWorkspace;
  docType: DocumentType;
}

/** The form's values that a document of this type should confirm. */
export function DeclaredValues({
  workspace: { appraisal, template },
  docType,
}: DeclaredValuesProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('documents');
  const { language, deviceLocaleTag } = useLocale();
  const { formData, countryCode } = appraisal;
  const context = { template, formData, countryCode, language, locale: deviceLocaleTag };
  const fields = CHECKED_VALUES[docType].flatMap(
    (semanticType) => findSemanticField(template, semanticType) ?? [],
  );
  if (fields.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {fields.map((field) => (
        <View key={field.key} accessible style={styles.tile}>
          <AppText variant="meta" color="secondaryText">
            {translateTemplateText(template, field.label, language)}
          </AppText>
          <AppText variant="bodyStrong" selectable>
            {formatFieldValue(field, formData[field.key], context) || t('review.notDeclared')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.tile,
    backgroundColor: colors.insetBackground,
  },
}));
