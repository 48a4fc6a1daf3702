import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

export function Stage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScreenContainer enabled hasTwoStates style={styles.fill}>
      {children}
    </ScreenContainer>
  );
}

/** A hidden scene is detached from the native view tree, and frozen. */
export function Scene({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  return (
    <Screen enabled freezeOnBlur activityState={shown ? 2 : 0} style={StyleSheet.absoluteFill}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
