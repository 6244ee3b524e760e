import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

export interface TabDefinition {
  routeName: string;
  title: string;
  icon: 'home' | 'albums' | 'calendar' | 'git-commit';
}

interface TabBarProps {
  tabs: TabDefinition[];
  activeRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function TabBar({ tabs, activeRouteName, onSelect }: TabBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {tabs.map(({ routeName, title, icon }) => {
        const isActive = routeName === activeRouteName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(routeName)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                color={isActive ? 'onPrimary' : 'secondaryText'}
              />
            </View>
            <AppText
              variant="caption"
              color={isActive ? 'primaryText' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surfaceBackground,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  pill: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
  activePill: { backgroundColor: colors.primary },
}));
