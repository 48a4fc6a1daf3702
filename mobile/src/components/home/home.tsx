import type { ReactNode } from 'react';
import { View } from 'react-native';

export function Home(): ReactNode {
  return <View testID="log-grid" style={{ flex: 1 }} />;
}
