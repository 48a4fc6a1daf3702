import { Navigator, TabRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { InLocalTime } from './in-local-time';
import { Scenes } from './scenes.web';
import { TabBar } from './tab-bar';

/** The router's bare navigator: its ready-made tabs would load headers and animations that this app never shows. */
export function Tabs(): ReactNode {
  return (
    <Navigator router={TabRouter} initialRouteName="index" routerOptions={{ backBehavior: 'initialRoute' }}>
      <Scenes Frame={InLocalTime} />
      <CurrentTabBar />
    </Navigator>
  );
}

function CurrentTabBar(): ReactNode {
  const { state, navigation } = Navigator.useContext();
  return <TabBar current={state.routes[state.index]?.name} onSelect={(route) => navigation.navigate(route)} />;
}
