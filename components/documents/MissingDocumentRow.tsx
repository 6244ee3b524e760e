import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { DOCUMENT_TYPE_ICONS } from '@/constants/documentAppearance';
import { RADII, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { DocumentType } from '@domain/appraisal';

interface MissingDocumentRowProps {
  docType: DocumentType;
  typeName: string;
  /** Omit it when the user cannot attach. */
  onPress?: () => void;
}

/** A type that the template requires and that has no document yet. */
export function MissingDocumentRow({
  docType,
  typeName,
  onPress,
}: MissingDocumentRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('documents');
  const content = (
    <>
      <IconTile icon={DOCUMENT_TYPE_ICONS[docType]} tone="warning" size={44} />
      <View style={styles.text}>
        <AppText variant="cardTitle">{typeName}</AppText>
        <AppText variant="meta" color="secondaryText">
          {onPress ? t('required.editable') : t('required.readOnly')}
        </AppText>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      aria-label={t('required.add', { type: typeName })}
      style={styles.row}
    >
      {content}
      <Icon name="add-circle" size={28} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
}));
