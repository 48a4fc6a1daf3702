import type { DogStatus } from '@potty/core/dog-status';
import { listNames } from '@potty/core/names';
import { offersFor, type Offer, type OfferName } from '@potty/core/reminder-offers';
import { DEFAULT_OVERNIGHT_MINUTES, REPEAT_MINUTES } from '@potty/core/reminder-settings';
import { formatDuration, MINUTE } from '@potty/core/time';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bone from 'lucide-react-native/icons/bone';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Notice } from '@/components/controls/notice';
import { NIGHT_RING_ADVICE } from '@/components/reminders/night-ring-advice';
import { useLog } from '@/lib/hooks/use-log';
import { acceptOffer, declineOffer, isStillOpen, noteOffered } from '@/lib/reminders/offers';
import { askPermission, usePermission } from '@/lib/reminders/permission';
import { phone } from '@/lib/this-phone';
import { reportFailure } from './home-actions';
import { useHomeDogs } from './use-home-dogs';

const length = (minutes: number): string => formatDuration(minutes * MINUTE);

const OFFERS = {
  overnight: {
    icon: Moon,
    label: 'Wake me',
    question: (who) => `Wake you for ${who} every ${length(DEFAULT_OVERNIGHT_MINUTES)} at night, and in the morning?`,
  },
  morningCall: { icon: Sunrise, label: 'Morning call', question: (who) => `Wake you for ${who} when the night ends?` },
  ringAgain: {
    icon: BellRing,
    label: 'Ring again',
    question: (who) => `Missed the reminder for ${who}? It can ring twice more, ${length(REPEAT_MINUTES[0])} apart.`,
  },
  mealFirst: {
    icon: Bone,
    label: 'Meal first',
    question: (who, { settings }) =>
      `Puppies go soon after eating. Always ring for ${who} ${length(settings.mealMinutes)} after a meal?`,
  },
} satisfies Record<OfferName, { icon: unknown; label: string; question: (who: string, status: DogStatus) => string }>;

/** Mounted only while the offer has the slot. An app that syncs in a pocket has offered nothing yet. */
function CountsAsOffered({ dogId, name, occasion }: Offer & { dogId: string }): ReactNode {
  useEffect(() => {
    const note = (): void => {
      // If this cannot be saved, the offer is simply made again.
      if (AppState.currentState === 'active')
        noteOffered(phone.log, [dogId], { name, occasion }).catch(() => undefined);
    };
    note();
    const subscription = AppState.addEventListener('change', note);
    return () => subscription.remove();
  }, [dogId, name, occasion]);
  return null;
}

/** One choice that would help right now, for every dog that it would help. */
export function ReminderOffer(): ReactNode {
  const preferences = useLog((snapshot) => snapshot.preferences);
  const permission = usePermission();
  const [needsAdvice, setNeedsAdvice] = useState(false);
  const open = useHomeDogs().flatMap((dog) =>
    offersFor(dog.status, dog.birthDate)
      .filter((offer) => isStillOpen(preferences, dog.id, offer))
      // Nobody has missed a ring that the system would not make.
      .filter(({ name }) => name !== 'ringAgain' || permission === 'granted')
      .map((offer) => ({ dog, offer })),
  );

  if (needsAdvice && permission === 'granted') {
    return (
      <Notice
        key="advice"
        urgency="offer"
        icon={BellRing}
        action={{ label: 'OK', onPress: () => setNeedsAdvice(false) }}
      >
        {NIGHT_RING_ADVICE}
      </Notice>
    );
  }
  if (!open[0]) return null;
  const { name } = open[0].offer;
  const { icon, label, question } = OFFERS[name];
  const alike = open.filter(({ offer }) => offer.name === name);
  const dogIds = alike.map(({ dog }) => dog.id);

  function accept(): void {
    if (permission === 'undetermined') askPermission();
    acceptOffer(phone.log, dogIds, name).then(
      () => setNeedsAdvice(name === 'overnight' || name === 'morningCall'),
      reportFailure,
    );
  }

  return (
    <Notice
      key={name}
      urgency="offer"
      icon={icon}
      testID="reminder-offer"
      action={{ label, onPress: accept }}
      decline={{ label: 'No thanks', onPress: () => void declineOffer(phone.log, dogIds, name).catch(reportFailure) }}
    >
      {question(
        listNames(
          alike.map(({ dog }) => dog.name),
          3,
        ),
        open[0].dog.status,
      )}
      {alike.map(({ dog, offer }) => (
        <CountsAsOffered key={dog.id} dogId={dog.id} {...offer} />
      ))}
    </Notice>
  );
}
