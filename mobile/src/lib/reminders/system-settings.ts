import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** From Android 14, exact alarms are off until the member allows them, and the library cannot tell whether they did. */
export function needsAlarmPermission(): boolean {
  return Platform.OS === 'android' && Platform.Version >= 34;
}

/** Resolves when the member comes back. */
export async function openAlarmSettings(): Promise<void> {
  const { ActivityAction, startActivityAsync } = await import('expo-intent-launcher');
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
