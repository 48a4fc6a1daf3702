import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

let hour12: boolean | undefined;

// The setting can only change while the user is away in the phone's settings.
AppState.addEventListener('change', () => {
  hour12 = undefined;
});

/** Whether the phone shows "8:30 PM" rather than "20:30". Cheap enough to call for every row of a list. */
export function uses12HourClock(): boolean {
  return (hour12 ??= getCalendars()[0].uses24hourClock === false);
}
