import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { useTheme } from '@/context/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ImportProgress } from '@/hooks/usePhotoCapture';

interface CameraTileProps {
  categoryName: string;
  /** A labelled row in place of a square, for a category without photos. */
  isWide: boolean;
  progress: ImportProgress | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function CameraTile({
  categoryName,
  isWide,
  progress,
  isDisabled,
  onPress,
}: CameraTileProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('photos');
  return (
    <Touchable
      aria-label={t('takePhotoOf', { category: categoryName })}
      aria-busy={progress !== null}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isWide ? styles.wide : styles.square]}
    >
      {progress ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name="camera" size={24} />
      )}
      {progress ? (
        <AppText variant="caption" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t('importing', { number: progress.number, total: progress.total })}
        </AppText>
      ) : (
        isWide && <AppText variant="bodyStrong">{t('takePhoto')}</AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlOutline,
    borderRadius: RADII.tile,
  },
  square: { width: '100%', aspectRatio: 1 },
  wide: { minHeight: 52, flexDirection: 'row' },
  label: { textAlign: 'center' },
}));
