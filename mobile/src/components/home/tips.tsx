import { FEED_LENGTH } from '@potty/core/limits';
import { lacksOvernightBreak } from '@potty/core/overnight-tip';
import { DEFAULT_OVERNIGHT_MINUTES } from '@potty/core/reminder-settings';
import { formatDuration, MINUTE } from '@potty/core/time';
import { router } from 'expo-router';
import Moon from 'lucide-react-native/icons/moon';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { useLog } from '@/lib/hooks/use-log';
import { changeSettings } from '@/lib/reminders/preferences';
import { phone } from '@/lib/this-phone';
import { reportFailure } from './home-actions';
import { useHomeDogs } from './use-home-dogs';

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

export function OvernightTip(): ReactNode {
  const puppy = useHomeDogs().find(({ status, birthDate }) => lacksOvernightBreak(status, birthDate));
  if (!puppy) return null;
  const overnightMinutes = DEFAULT_OVERNIGHT_MINUTES;
  const turnOn = (): void => void changeSettings(phone.log, puppy.id, { overnightMinutes }).catch(reportFailure);
  return (
    <Notice urgency="offer" icon={Moon} action={{ label: 'Wake me', onPress: turnOn }}>
      {`Nothing rings for ${puppy.name} at night. Add a break every ${formatDuration(overnightMinutes * MINUTE)}?`}
    </Notice>
  );
}
