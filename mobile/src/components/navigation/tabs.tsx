import { Navigator, TabRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import { themedStyles } from '@/theme';
import { TabBar } from './tab-bar';

/** The router's bare navigator: its ready-made tabs would load headers and animations that this app never shows. */
export function Tabs(): ReactNode {
  return (
    <Navigator router={TabRouter} initialRouteName="index" routerOptions={{ backBehavior: 'initialRoute' }}>
      <TabScenes />
    </Navigator>
  );
}

/** A tab mounts on its first visit and then keeps its state, hidden and frozen. */
function TabScenes(): ReactNode {
  const styles = useStyles();
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index];
  const [visited, setVisited] = useState([current?.key]);
  if (!visited.includes(current?.key)) setVisited([...visited, current?.key]);
  return (
    <View style={styles.page}>
      <NavigationContent>
        <ScreenContainer enabled hasTwoStates style={styles.page}>
          {state.routes
            .filter((route) => visited.includes(route.key))
            .map((route) => (
              <Screen
                key={route.key}
                enabled
                freezeOnBlur
                activityState={route === current ? 2 : 0}
                style={StyleSheet.absoluteFill}
              >
                {descriptors[route.key]?.render()}
              </Screen>
            ))}
        </ScreenContainer>
      </NavigationContent>
      <TabBar current={current?.name} onSelect={(route) => navigation.navigate(route)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
