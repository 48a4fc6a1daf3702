import { useRef, type ReactNode } from 'react';
import { Tappable, type TappableProps } from './tappable';

/**
 * Acts as the finger lifts, rather than after the mouse events and click that a browser then makes up. The focus
 * stays where it was, so this doesn't suit a button beside a text field.
 */
export function QuickTappable({ onLongPress, ...props }: TappableProps): ReactNode {
  // A finger that moved or was held is left to the browser, which knows a scroll from a tap.
  const isPlainTap = useRef(false);
  return (
    <Tappable
      {...props}
      onLongPress={
        onLongPress &&
        ((event) => {
          isPlainTap.current = false;
          onLongPress(event);
        })
      }
      onTouchStart={({ nativeEvent }) => void (isPlainTap.current = nativeEvent.touches.length === 1)}
      onTouchMove={() => void (isPlainTap.current = false)}
      onTouchEnd={(event) => {
        if (!isPlainTap.current || !event.cancelable) return;
        event.preventDefault();
        props.onPress?.();
      }}
    />
  );
}
