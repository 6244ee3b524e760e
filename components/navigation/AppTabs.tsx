import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';

import { MainHeader } from './MainHeader';
import { TabBar, type TabDefinition } from './TabBar';

export function AppTabs({ tabs }: { tabs: TabDefinition[] }): ReactNode {
  const backgroundColor = useTheme().colors.pageBackground;
  return (
    <Screen>
      <Tabs
        screenOptions={{
          header: ({ options }) => <MainHeader title={options.title ?? ''} />,
          sceneStyle: { backgroundColor },
        }}
        tabBar={({ state, navigation }) => (
          <TabBar
            tabs={tabs}
            activeRouteName={state.routes[state.index]?.name}
            onSelect={(routeName) => {
              // Lists listen to tabPress to scroll to their top.
              const target = state.routes.find((route) => route.name === routeName)?.key;
              navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
              if (routeName !== state.routes[state.index]?.name) navigation.navigate(routeName);
            }}
          />
        )}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} options={{ title: tab.title }} />
        ))}
      </Tabs>
    </Screen>
  );
}
