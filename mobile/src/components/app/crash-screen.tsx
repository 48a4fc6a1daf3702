import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/controls/empty-state';
import { Screen } from '@/components/controls/screen';
import { router } from 'expo-router';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen centered onBack={router.canGoBack() ? router.back : null}>
      <EmptyState
        icon={CircleAlert}
        title="This screen couldn't open"
        message={`${error.message}\nNothing that you logged has been removed.`}
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}
