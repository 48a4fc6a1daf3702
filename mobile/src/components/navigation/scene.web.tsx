/** Plain views: on web, react-native-screens does the same but runs the whole animation library at launch. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function Stage({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function Scene({ shown, children }: { shown: boolean; children: ReactNode }): ReactNode {
  return <View style={shown ? styles.shown : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
