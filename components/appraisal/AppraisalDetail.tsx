import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { AppraisalWorkspace } from '@/lib/database/appraisals';

import { AppraisalActionBar } from './AppraisalActionBar';
import { AppraisalMenu } from './AppraisalMenu';
import { AppraisalNotice } from './AppraisalNotice';
import { AppraisalOverview } from './AppraisalOverview';
import { AppraisalTabBar } from './AppraisalTabBar';
import { AppraisalTabContent } from './AppraisalTabContent';
import type { AppraisalTab } from './appraisalTabs';

// Window height divided by the font scale, below which the full overview leaves the tab no room.
const MIN_HEIGHT_FOR_OVERVIEW = 620;

interface AppraisalDetailProps {
  workspace: AppraisalWorkspace;
  tab: AppraisalTab;
}

export function AppraisalDetail({ workspace, tab }: AppraisalDetailProps): ReactNode {
  const router = useRouter();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_OVERVIEW;
  const { appraisal } = workspace;

  function selectTab(nextTab: AppraisalTab): void {
    router.setParams({ tab: nextTab, field: undefined, photoIds: undefined });
  }

  return (
    <Screen>
      <Header title={appraisal.code}>
        <AppraisalMenu workspace={workspace} />
      </Header>
      {!isKeyboardVisible && <AppraisalOverview appraisal={appraisal} isCompact={isCompact} />}
      <AppraisalTabBar selectedTab={tab} onSelect={selectTab} />
      {!isKeyboardVisible && <AppraisalNotice workspace={workspace} isCompact={isCompact} />}
      <View style={styles.content}>
        <AppraisalTabContent key={appraisal.id} workspace={workspace} tab={tab} />
      </View>
      <AppraisalActionBar workspace={workspace} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
