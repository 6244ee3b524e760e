import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { APPRAISAL_TABS, type AppraisalTab } from './appraisalTabs';

interface AppraisalTabBarProps {
  selectedTab: AppraisalTab;
  onSelect: (tab: AppraisalTab) => void;
}

export function AppraisalTabBar({ selectedTab, onSelect }: AppraisalTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('appraisal');
  const scrollView = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();

  // The tabs overflow on a narrow phone or with large text.
  useEffect(() => {
    if (selectedTab === 'documents' || selectedTab === 'history') scrollView.current?.scrollToEnd();
    else if (selectedTab !== 'location') scrollView.current?.scrollTo({ x: 0 });
  }, [selectedTab, width]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {APPRAISAL_TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <View style={[styles.label, tab === selectedTab && styles.selectedLabel]}>
              <AppText
                variant="metaStrong"
                color={tab === selectedTab ? 'primaryText' : 'secondaryText'}
                maxFontSizeMultiplier={1.6}
                style={styles.text}
              >
                {t(`tabs.${tab}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surfaceBackground,
  },
  tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACING.md },
  tab: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center', paddingHorizontal: SPACING.xs },
  label: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedLabel: { borderBottomColor: colors.primary },
  text: { fontSize: 14 },
}));
