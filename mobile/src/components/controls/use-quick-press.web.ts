import { useRef } from 'react';
import type { TappableProps } from './tappable';
import type { PressHandlers } from './use-quick-press';

/** Acts as the finger lifts, rather than after the mouse events, focus and click that a browser then makes up. */
export function useQuickPress({ onPress, onLongPress }: PressHandlers): TappableProps {
  // A finger that moved or was held is left to the browser, which knows a scroll from a tap.
  const isPlainTap = useRef(false);
  return {
    onPress,
    onLongPress() {
      isPlainTap.current = false;
      onLongPress();
    },
    onTouchStart: ({ nativeEvent }) => void (isPlainTap.current = nativeEvent.touches.length === 1),
    onTouchMove: () => void (isPlainTap.current = false),
    onTouchEnd(event) {
      if (!isPlainTap.current || !event.cancelable) return;
      event.preventDefault();
      onPress();
    },
  };
}
