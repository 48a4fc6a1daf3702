/** How each kind of notification sounds, and which buttons it has. */
import type { RingKind } from '@potty/core/reminder-plan';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { buttonLabel, REMINDER_BUTTONS } from './scheduler';

const { HIGH, LOW, NONE } = Notifications.AndroidImportance;
const SOUNDLESS = { importance: LOW, sound: null, enableVibrate: false, showBadge: false };

/** Android fixes a channel's sound when it is made, so a change of sound needs a new id. */
export const CHANNELS: Record<RingKind | 'status', Notifications.NotificationChannelInput & { id: string }> = {
  ordinary: { id: 'reminders', name: 'Potty reminders', importance: HIGH, enableVibrate: true },
  night: {
    id: 'night',
    name: 'Rings that wake you',
    description: 'Overnight breaks and morning calls. They use the alarm volume.',
    importance: HIGH,
    enableVibrate: true,
    // Silent mode leaves alarms audible, and so does Do Not Disturb unless told otherwise.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
  },
  checkIn: { id: 'check-ins', name: 'Check-ins', ...SOUNDLESS },
  status: { id: 'status', name: 'Status', ...SOUNDLESS },
};

export function categoryOf(isShared: boolean): string {
  return isShared ? 'sharedReminder' : 'reminder';
}

async function setUp(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const { id, ...channel } of Object.values(CHANNELS)) {
      await Notifications.setNotificationChannelAsync(id, channel);
    }
  }
  for (const isShared of [false, true]) {
    await Notifications.setNotificationCategoryAsync(
      categoryOf(isShared),
      REMINDER_BUTTONS.map((identifier) => ({
        identifier,
        buttonTitle: buttonLabel(identifier, isShared),
        // iOS is sure to run JavaScript only if the app opens. Android runs a background task.
        options: { opensAppToForeground: Platform.OS === 'ios' },
      })),
    );
  }
}

let settingUp: Promise<void> | null = null;

/** Once a launch, unless it fails. */
export function setUpNotifications(): Promise<void> {
  settingUp ??= setUp().catch((error: unknown) => {
    settingUp = null;
    throw error;
  });
  return settingUp;
}

/** Android lets people turn a channel off while the app's permission stays granted. */
export async function isRingingBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const ringing = [CHANNELS.ordinary, CHANNELS.night].map(({ id }) => Notifications.getNotificationChannelAsync(id));
  return (await Promise.all(ringing)).some((channel) => channel?.importance === NONE);
}
