/** Remembers which offers this phone has made, so that each is made once. */
import { OFFERED_SETTINGS, type Offer, type OfferName } from '@potty/core/reminder-offers';
import type { ReminderPreferences } from '@potty/core/reminder-preferences';
import type { Log } from '../log/log';
import { changeSettings } from './preferences';

/** No occasion has this time, so an answered offer never shows again. */
const ANSWERED = 0;

/** True until it has been answered, or has had its turn on another occasion. */
export function isStillOpen({ offered }: ReminderPreferences, dogId: string, { name, occasion }: Offer): boolean {
  return (offered?.[`${name} ${dogId}`] ?? occasion) === occasion;
}

export function noteOffered(log: Log, dogIds: readonly string[], { name, occasion }: Offer): Promise<void> {
  return log.updatePreferences(({ offered }) => {
    const keys = dogIds
      .map((dogId) => `${name} ${dogId}`)
      .filter((key) => occasion === ANSWERED || offered?.[key] === undefined);
    return { offered: { ...offered, ...Object.fromEntries(keys.map((key) => [key, occasion])) } };
  });
}

export function declineOffer(log: Log, dogIds: readonly string[], name: OfferName): Promise<void> {
  return noteOffered(log, dogIds, { name, occasion: ANSWERED });
}

export async function acceptOffer(log: Log, dogIds: readonly string[], name: OfferName): Promise<void> {
  await Promise.all(dogIds.map((dogId) => changeSettings(log, dogId, OFFERED_SETTINGS[name])));
  await noteOffered(log, dogIds, { name, occasion: ANSWERED });
}
