import type { FormSection } from '@domain/forms/sections';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/spacing';
import { useFormState, useOpenForm } from '@/context/FormContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { countNeededFields, listInvalidFields } from '@/lib/form/formProgress';

import { SectionsSheet } from './SectionsSheet';

/** Stays above the form: progress, the saved indicator, and jumps to a section or an error. */
export const FormToolbar = memo(function FormToolbar({
  sections,
}: {
  sections: FormSection[];
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['form', 'common']);
  const { store } = useOpenForm();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const fields = sections.flatMap((section) => section.fields);
  const total = useFormState((state) => countNeededFields(state, fields));
  const invalidCount = useFormState((state) => listInvalidFields(state, fields).length);
  const isSaved = useFormState((state) => state.lastSave?.isSaved);

  function jumpToFirstError(): void {
    const [field] = listInvalidFields(store.getState(), fields);
    Keyboard.dismiss();
    if (field) store.jumpToField(field.key, { isHighlighted: true });
  }

  return (
    <View>
      <View style={styles.toolbar}>
        <View style={styles.status}>
          <AppText variant="metaStrong">
            {invalidCount === 0
              ? t('complete')
              : t('formProgress', { done: total - invalidCount, total })}
          </AppText>
          {isSaved && (
            <View style={styles.saved}>
              <Icon name="checkmark-circle" size={16} tone="success" />
              <AppText variant="meta" color="secondaryText">
                {t('saved')}
              </AppText>
            </View>
          )}
        </View>
        {invalidCount > 0 && (
          <IconButton
            variant="plain"
            icon="arrow-down-circle-outline"
            label={t('jumpToError')}
            onPress={jumpToFirstError}
          />
        )}
        {sections.length > 1 && (
          <IconButton
            variant="plain"
            icon="list"
            label={t('sections')}
            onPress={() => {
              Keyboard.dismiss();
              setIsSheetVisible(true);
            }}
          />
        )}
      </View>
      {isSaved === false && (
        <Banner
          isFullWidth
          tone="danger"
          icon="alert-circle"
          message={t('notSaved')}
          action={{
            label: t('common:actions.retry'),
            onPress: () => void store.saveUnsavedValues(),
          }}
        />
      )}
      <SectionsSheet
        sections={sections}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  status: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  saved: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
