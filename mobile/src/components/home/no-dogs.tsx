import { Redirect, router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/controls/empty-state';
import { Screen } from '@/components/controls/screen';
import { useLog } from '@/lib/hooks/use-log';
import { HomeNotices } from './home-notices';

/** Home with no dog to log for. A family between two litters keeps its tabs, since the history is still there. */
export function NoDogs(): ReactNode {
  const hasSynced = useLog((snapshot) => snapshot.hasSynced);
  const hasArchived = useLog((snapshot) => snapshot.archivedDogs.length > 0);
  if (hasSynced && !hasArchived) return <Redirect href="/dogs/new" />;
  return (
    <Screen tab centered>
      {hasArchived ? (
        <>
          <EmptyState
            icon={Archive}
            title="Every dog is archived"
            message="Their entries are still in History. Add your next puppy, or bring a dog back."
            action={{ label: 'Add dog', onPress: () => router.push('/dogs/new?from=home') }}
          />
          <Button kind="link" label="Archived dogs" onPress={() => router.push('/dogs')} />
        </>
      ) : (
        <EmptyState title="Getting your family's log…" />
      )}
      <HomeNotices />
    </Screen>
  );
}
