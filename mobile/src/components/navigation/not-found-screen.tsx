import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/controls/empty-state';
import { Screen } from '@/components/controls/screen';
import { useLog } from '@/lib/hooks/use-log';

export function NotFoundScreen(): ReactNode {
  const home = useLog(({ membership }) => (membership ? '/' : '/onboarding'));
  return (
    <Screen title="Page not found" onBack={null} centered>
      <EmptyState
        icon={Signpost}
        title="This link leads nowhere"
        message="It may be mistyped, or made for another version of the app."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo(home) }}
      />
    </Screen>
  );
}
