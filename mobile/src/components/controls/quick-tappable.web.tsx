import { useRef, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useTappable, type TappableProps } from './tappable';

/**
 * Acts as the finger lifts, rather than after the mouse events and click that a browser then makes up. The focus
 * stays where it was, so this doesn't suit a button beside a text field.
 */
export function QuickTappable({ onLongPress, ...props }: TappableProps): ReactNode {
  const touch = useRef<'tap' | 'held' | 'moved'>('moved');
  const { pressable, admits } = useTappable(props);
  return (
    <Pressable
      {...pressable}
      onLongPress={
        onLongPress &&
        ((event) => {
          touch.current = 'held';
          onLongPress(event);
        })
      }
      onTouchStart={({ nativeEvent }) => void (touch.current = nativeEvent.touches.length === 1 ? 'tap' : 'moved')}
      onTouchMove={() => void (touch.current === 'tap' && (touch.current = 'moved'))}
      onTouchEnd={(event) => {
        // A finger that moved is left to the browser, which knows a scroll from a tap.
        if (touch.current === 'moved' || !event.cancelable) return;
        if (props.disabled || (touch.current === 'tap' && !admits(event))) return;
        // After a hold too: the click would land on whatever has opened under the finger.
        event.preventDefault();
        if (touch.current === 'tap') props.onPress?.();
      }}
    />
  );
}
