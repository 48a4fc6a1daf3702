import { Tabs as RouterTabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { InLocalTime } from './in-local-time';
import { TabBar } from './tab-bar';

function drawTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  return <TabBar current={state.routes[state.index]?.name} onSelect={(route) => navigation.navigate(route)} />;
}

export function Tabs(): ReactNode {
  return (
    <RouterTabs
      initialRouteName="index"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={({ children }) => <InLocalTime>{children}</InLocalTime>}
      tabBar={drawTabBar}
    />
  );
}
