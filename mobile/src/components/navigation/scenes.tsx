import { Navigator } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

/** The current screen of the enclosing `Navigator`. Each mounts on its first visit, then keeps its state while hidden. */
export function Scenes(): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index];
  const [visited, setVisited] = useState([current?.key]);
  if (!visited.includes(current?.key)) setVisited([...visited, current?.key]);
  return (
    <NavigationContent>
      <ScreenContainer enabled hasTwoStates style={styles.fill}>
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
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
