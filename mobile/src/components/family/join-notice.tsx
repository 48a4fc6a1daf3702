import { describeJoins, unseenJoins } from '@potty/core/joins';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect, type ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import { phone } from '@/lib/this-phone';

/** The notice about a member is put away under their id. */
function noteMembersSeen(): void {
  const ids = phone.log.store.getState().members.map(({ id }) => id);
  // If this cannot be saved, the notice stays.
  phone.log
    .updatePreferences(({ dismissed }) => ({ dismissed: [...new Set([...dismissed, ...ids])] }))
    .catch(() => undefined);
}

function showMembers(): void {
  noteMembersSeen();
  router.push('/family-code');
}

/** Anyone with the code can join, so a family must hear of each one who does. */
export function JoinNotice(): ReactNode {
  const members = useLog((snapshot) => snapshot.members);
  const myId = useLog(({ membership }) => membership?.memberId ?? '');
  const seenIds = useLog(({ preferences }) => preferences.dismissed);
  // Those who were there before this phone are no news.
  const isFirstLook = useLog(({ hasSynced }) => hasSynced) && !seenIds.includes(myId);
  const names = useNames();
  useEffect(() => {
    if (isFirstLook) noteMembersSeen();
  }, [isFirstLook]);

  const joins = seenIds.includes(myId) ? unseenJoins(members, seenIds) : [];
  if (joins.length === 0) return null;
  return (
    <Notice
      testID="join-notice"
      icon={UserPlus}
      decline={{ label: 'OK', onPress: noteMembersSeen }}
      action={{ label: 'Members', onPress: showMembers }}
    >
      {describeJoins(joins, names)}
    </Notice>
  );
}
