import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { RefreshControl, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/context/ThemeContext';

interface ScrollContentProps extends PropsWithChildren {
  isRefreshing?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A padded column that scrolls, clears the home bar and keeps the focused field above the keyboard. */
export function ScrollContent({
  isRefreshing = false,
  onRefresh,
  contentStyle,
  ref,
  children,
}: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={2 * SPACING.xxl}
      // Lets a hardware keyboard scroll a page that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.secondaryText}
          />
        )
      }
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.lg },
        contentStyle,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
