import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps extends PropsWithChildren {
  title: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** Replaces what Back does. */
  onBack?: () => void;
}

/** The top bar, under the status bar. Children are the trailing controls. */
export function Header({ title, leading, onBack, children }: HeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const { t } = useTranslation();

  function navigateBack(): void {
    // A screen opened from a link has no history.
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      {leading ?? (
        <IconButton
          icon="chevron-back"
          label={t('actions.back')}
          onPress={onBack ?? navigateBack}
        />
      )}
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    backgroundColor: colors.surfaceBackground,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
}));
