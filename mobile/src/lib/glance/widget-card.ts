/** What a widget holds, on either system. */
import { fitGlance, type DogGlance, type GlanceAt } from '@potty/core/glance';
import { tapLabel } from '@potty/core/taps';
import { newId } from '../identity/new-id';
import type { TapRequest } from '../log/taps';

/** As in app.config.ts. */
export const WIDGET_NAME = 'PottyWidget';
export const WIDGET_ACTIONS = ['pee_outside', 'poop_outside'] as const;

/** Its `onceId` is drawn into the button, so a press that the system repeats logs once. */
export type ButtonPress = Required<Pick<TapRequest, 'action' | 'dogIds' | 'onceId'>>;

export interface GlanceSource {
  dogs: GlanceAt[];
  now: number;
  /** Why the last press came to nothing. */
  failure: string | null;
}

export interface WidgetCard<Press> {
  rows: (DogGlance & { buttons: { label: string; spoken: string; press: Press }[] })[];
  note: string;
}

/** `carry` turns a press into what this system's buttons can hold. */
export function widgetCard<Press>(
  allDogs: DogGlance[],
  room: number,
  failure: string | null,
  carry: (press: ButtonPress) => Press,
): WidgetCard<Press> {
  if (allDogs.length === 0) return { rows: [], note: 'Open Puppy Potty Log to get started.' };
  const { dogs, others } = fitGlance(allDogs, room);
  const rows = dogs.map((dog) => ({
    ...dog,
    buttons: WIDGET_ACTIONS.map((action) => ({
      label: tapLabel(action),
      spoken: `${tapLabel(action)} for ${dog.name}`,
      press: carry({ action, dogIds: [dog.dogId], onceId: newId() }),
    })),
  }));
  return { rows, note: failure ?? others };
}
