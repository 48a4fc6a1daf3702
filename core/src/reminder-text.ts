import { lastPotty, type DogState } from './dog-state';
import type { Member } from './records';
import type { ReminderPlan } from './reminder-plan';
import { formatClock, startOfDay } from './time';

export interface ReminderFacts {
  dogName: string;
  state: DogState;
  plan: ReminderPlan;
  members: readonly Pick<Member, 'id' | 'displayName'>[];
  hour12: boolean;
}

/** As it should read at the moment the reminder rings, which may be the next day. */
function when(instant: number, { plan, hour12 }: ReminderFacts): string {
  const clock = formatClock(instant, hour12);
  if (instant >= startOfDay(plan.fireAt)) return clock;
  return instant >= startOfDay(plan.fireAt, -1) ? `${clock} yesterday` : 'over a day ago';
}

/** It names the last potty that this phone knows of, so that a member can tell when the phone is behind. */
export function reminderText(facts: ReminderFacts): string {
  const potty = lastPotty(facts.state);
  const author = facts.members.find(({ id }) => id === potty?.loggedBy);
  return [
    `${facts.dogName} may need to go out.`,
    potty && `Last potty ${when(potty.occurredAt, facts)}${author ? `, by ${author.displayName}` : ''}.`,
    facts.plan.reason === 'meal' && `Last meal ${when(facts.plan.from, facts)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
