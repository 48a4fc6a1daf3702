/** Keeps the widget and the status notification in step with the plan. */
import { dogStatus } from '@potty/core/dog-status';
import { dogGlance, type GlanceAt } from '@potty/core/glance';
import { namesOf } from '@potty/core/names';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { shallow } from 'zustand/shallow';
import { uses12HourClock } from '../clock-style';
import { reminderInput } from '../reminders/preferences';
import { reminderStore } from '../reminders/reminder-store';
import { phone } from '../this-phone';
import { drawStatusNotification } from './status-notification';
import { drawWidget } from './widget';

let drawnFrom: unknown[] = [];

/** Makes the next drawing happen even if nothing has changed, as a widget that was just added or resized needs. */
export function forgetDrawing(): void {
  drawnFrom = [];
}

/** Never rejects: reminders do not depend on it, and the next call tries again. */
export async function drawGlances(): Promise<void> {
  const snapshot = phone.log.store.getState();
  const { estimates, permission, actionError: failure } = reminderStore.getState();
  const [names, hour12, now] = [namesOf(snapshot), uses12HourClock(), phone.log.now()];
  const dogs = snapshot.dogs.map(({ id }): GlanceAt => {
    return (at) => dogGlance(id, names.dog(id), dogStatus(reminderInput(snapshot, estimates, id, at)), hour12);
  });
  const { entriesVersion, preferences } = snapshot;
  const words = JSON.stringify(dogs.map((glanceAt) => glanceAt(now)));
  // Any new entry counts, since a button that has logged one needs a new `onceId`.
  const basis = [words, entriesVersion, preferences, snapshot.dogs, estimates, permission, failure];
  if (shallow(basis, drawnFrom)) return;
  drawnFrom = basis;

  const statusDogs = preferences.statusNotification ? dogs : [];
  await Promise.all([
    !isRunningInExpoGo() && drawWidget({ dogs, now, failure }),
    Platform.OS === 'android' && drawStatusNotification({ dogs: statusDogs, now, failure }),
  ]).catch((error: unknown) => {
    forgetDrawing();
    console.warn('The widget or the status notification was not drawn', error);
  });
}
