import type { ReactNode } from 'react';
import { NoticeSlot } from '@/components/controls/notice-slot';
import { JoinNotice } from '@/components/family/join-notice';
import { LateRingNotice } from '@/components/reminders/late-ring-notice';
import { PermissionNotice } from '@/components/reminders/permission-notice';
import { ReminderOffer } from './reminder-offer';
import { RoutineNotice } from './routine-notice';
import { SyncNotices } from './sync-notices';
import { ClockNotice, UpdateNotice } from './version-and-clock-notices';

/** Everything that Home may have to say. It sits below the buttons, so that nothing here can move them. */
export function HomeNotices(): ReactNode {
  return (
    <NoticeSlot>
      <UpdateNotice />
      <SyncNotices />
      <ClockNotice />
      <JoinNotice />
      <LateRingNotice />
      <PermissionNotice />
      <ReminderOffer />
      <RoutineNotice />
    </NoticeSlot>
  );
}
