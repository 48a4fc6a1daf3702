import { Navigator } from 'expo-router';
import { type ComponentType, Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * The current screen of the enclosing `Navigator`. Each mounts on its first visit, then keeps its state while hidden.
 * In a browser react-native-screens does the same, but runs the whole animation library at launch.
 */
export function Scenes({ Frame = Fragment }: { Frame?: ComponentType<{ children: ReactNode }> }): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index];
  const [visited, setVisited] = useState([current?.key]);
  if (!visited.includes(current?.key)) setVisited([...visited, current?.key]);
  return (
    <NavigationContent>
      {state.routes
        .filter((route) => visited.includes(route.key))
        .map((route) => (
          <View key={route.key} style={route === current ? styles.shown : styles.hidden}>
            <Frame>{descriptors[route.key]?.render()}</Frame>
          </View>
        ))}
    </NavigationContent>
  );
}

/** Unlike `display: none`, this keeps the screen's layout, so going back to it only has to paint. */
const HIDDEN: object = { position: 'absolute', inset: 0, contentVisibility: 'hidden', pointerEvents: 'none' };
const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: HIDDEN });
