import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/controls/text';

/** A link opens the browser even where the app is installed. The router drops the `#` part of an app's own links. */
export function OpenInApp({ secret }: { secret: string }): ReactNode {
  return (
    <>
      <Text variant="caption" color="quiet" centered>
        The link works once. If this phone has the app, use it there instead.
      </Text>
      <Button
        kind="plain"
        icon={Smartphone}
        label="Open in the app"
        onPress={() => window.location.assign(`puppypottylog://recover?secret=${secret}`)}
      />
    </>
  );
}
