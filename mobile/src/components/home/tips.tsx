import { FEED_LENGTH } from '@potty/core/limits';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { useLog } from '@/lib/hooks/use-log';

/** Goes by itself, once someone has joined or the feed is full. */
export function InviteTip(): ReactNode {
  const isNew = useLog(({ members, recent }) => members.length === 1 && recent.length < FEED_LENGTH);
  if (!isNew) return null;
  return (
    <Notice icon={Users} action={{ label: 'Invite', onPress: () => router.push('/family-code') }}>
      Others can log here too, with your family's code.
    </Notice>
  );
}
