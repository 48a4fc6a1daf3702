import { logGapText } from '@potty/core/log-gap';
import { namesOf } from '@potty/core/names';
import { sharedText } from '@potty/core/shared-text';
import { startOfDay } from '@potty/core/time';
import { statusesOf } from '@/lib/reminders/preferences';
import { reminderStore } from '@/lib/reminders/reminder-store';
import { shareText } from '@/lib/sharing/share-text';
import { phone } from '@/lib/this-phone';

/** For one dog, or for all. */
export async function shareToday(dogId: string | undefined): ReturnType<typeof shareText> {
  const now = phone.log.now();
  const entries = await phone.log.read({ from: startOfDay(now), to: startOfDay(now, 1), dogId });
  const snapshot = phone.log.store.getState();
  const text = sharedText({
    now,
    dogIds: dogId ? [dogId] : snapshot.dogs.map(({ id }) => id),
    entries,
    statuses: statusesOf(snapshot, reminderStore.getState().estimates, now),
    names: namesOf(snapshot),
    warning: logGapText(snapshot, now, false),
  });
  return shareText(text);
}
