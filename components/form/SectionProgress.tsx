import type { TemplateField } from '@domain/forms/template';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/spacing';
import { useFormState } from '@/context/FormContext';
import { countNeededFields, listInvalidFields } from '@/lib/form/formProgress';

export function SectionProgress({ fields }: { fields: TemplateField[] }): ReactNode {
  const { t } = useTranslation('form');
  const total = useFormState((state) => countNeededFields(state, fields));
  const invalidCount = useFormState((state) => listInvalidFields(state, fields).length);
  if (total === 0)
    return (
      <AppText variant="meta" color="secondaryText">
        {t('optionalSection')}
      </AppText>
    );
  return (
    <View style={styles.progress}>
      {invalidCount === 0 && <Icon name="checkmark-circle" size={16} tone="success" />}
      <AppText variant="metaStrong">
        {t('sectionProgress', { done: total - invalidCount, total })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
