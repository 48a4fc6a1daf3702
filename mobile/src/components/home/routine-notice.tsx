import { listNames } from '@potty/core/names';
import type { Routine } from '@potty/core/records';
import { DEFAULT_REMINDER_SETTINGS } from '@potty/core/reminder-settings';
import { describeRoutineChange, routineOf } from '@potty/core/routine';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Notice } from '@/components/controls/notice';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import {
  changeSettings,
  followsRoutine,
  hasSeenRoutine,
  markRoutineSeen,
  settingsOf,
} from '@/lib/reminders/preferences';
import { phone } from '@/lib/this-phone';
import { reportFailure } from './home-actions';

interface RoutineNews {
  dogId: string;
  routine: Routine;
  isFollowed: boolean;
  difference: string;
}

function useRoutineNews(): RoutineNews[] {
  const dogs = useLog((snapshot) => snapshot.dogs);
  const preferences = useLog((snapshot) => snapshot.preferences);
  return dogs.flatMap(({ id: dogId, routine }) => {
    if (!routine || hasSeenRoutine(preferences, dogId, routine)) return [];
    const isFollowed = followsRoutine(preferences, dogId);
    const own = isFollowed ? DEFAULT_REMINDER_SETTINGS : settingsOf({ dogs, preferences }, dogId);
    const difference = describeRoutineChange(own, routine, uses12HourClock());
    return isFollowed || difference ? [{ dogId, routine, isFollowed, difference }] : [];
  });
}

const putAway = ({ dogId }: RoutineNews): Promise<void> => markRoutineSeen(phone.log, dogId);
const takeUp = ({ dogId, routine }: RoutineNews): Promise<void> => changeSettings(phone.log, dogId, routineOf(routine));

/** Says once that this phone follows a routine that someone shared, or offers it to a member who has their own. */
export function RoutineNotice(): ReactNode {
  const names = useNames();
  const news = useRoutineNews();
  if (!news[0]) return null;
  const { isFollowed, difference } = news[0];
  const alike = news.filter((other) => other.isFollowed === isFollowed && other.difference === difference);
  const who = listNames(
    alike.map(({ dogId }) => names.dog(dogId)),
    3,
  );
  const answer = (label: string, save: typeof putAway): { label: string; onPress: () => void } => ({
    label,
    onPress: () => void Promise.all(alike.map(save)).catch(reportFailure),
  });
  return isFollowed ? (
    <Notice key={who} icon={Users} action={answer('OK', putAway)}>
      {`This phone follows the family's routine for ${who}: ${difference || 'the standard times'}.`}
    </Notice>
  ) : (
    <Notice key={who} icon={Users} action={answer('Use', takeUp)} decline={answer('Keep mine', putAway)}>
      {`The family has a routine for ${who}: ${difference}.`}
    </Notice>
  );
}
