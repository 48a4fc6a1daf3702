/** What makes a layer modal. React Native's `Modal` would do both, but mounts nothing before it is shown. */
import { type ReactNode, type RefObject, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, BackHandler, View } from 'react-native';
import { duration } from '@/theme';

export interface CoverableProps {
  covered: boolean;
  children: ReactNode;
}

/** What lies under the layer: out of a screen reader's reach while `covered`. */
export function Coverable({ covered, children }: CoverableProps): ReactNode {
  return (
    <View collapsable={false} aria-hidden={covered} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

/** Brings the focus to `start`, and lets the system's way back dismiss the layer. */
export function useModalFocus(start: RefObject<View | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    // A screen reader skips what is still off the screen.
    const timer = setTimeout(
      () => start.current && AccessibilityInfo.sendAccessibilityEvent(start.current, 'focus'),
      duration.sheet,
    );
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => {
      clearTimeout(timer);
      back.remove();
    };
  }, [start]);
}
