import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  /** The verb on the button that goes ahead, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A gentler way, on a button of its own. Taking it answers false. */
  alternative?: { label: string; onPress: () => void };
}

/** Resolves true only if the user goes ahead. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  alternative,
}: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const takeAlternative = (): void => {
      alternative?.onPress();
      resolve(false);
    };
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        ...(alternative ? [{ text: alternative.label, onPress: takeAlternative }] : []),
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
