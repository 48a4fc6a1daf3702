import * as Haptics from 'expo-haptics';

// A phone without a motor, or in low-power mode, refuses; the action itself has still happened.
const ignore = (): void => undefined;

export const haptics = {
  saved: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  selected: (): void => void Haptics.selectionAsync().catch(ignore),
  failed: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
