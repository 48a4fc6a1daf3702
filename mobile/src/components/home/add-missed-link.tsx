import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { shownDogIds } from '@/lib/log/shown-dogs';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import { showSheet } from './home-state';

/** The sheet starts with `dogId`, or else with the dogs that Home shows. */
export function AddMissedLink({ dogId }: { dogId?: string }): ReactNode {
  const open = (): void => {
    const dogIds = dogId ? [dogId] : shownDogIds(phone.log.store.getState());
    showSheet({ kind: 'missed', dogIds, at: phone.log.now() });
  };
  return <Button quick kind="link" icon={Plus} label="Add missed" onPress={open} style={styles.link} />;
}

// On the left, away from the toast's Undo.
const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -space.xs } });
