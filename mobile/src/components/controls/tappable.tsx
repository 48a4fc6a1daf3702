import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { size } from '@/theme';
import { type TouchGuard, useTouchGuard } from './touch-guard';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed: a button by default, large enough for a thumb, and dimmed while held. */
export function Tappable(props: TappableProps): ReactNode {
  return <Pressable {...useTappable(props).pressable} />;
}

export function useTappable({ role = 'button', style, onPress, ...props }: TappableProps): {
  pressable: PressableProps;
  admits: TouchGuard['admits'];
} {
  const { watch, admits } = useTouchGuard();
  // A browser presses only buttons with the space bar, while keyboard users expect it of radios and tabs too.
  const spaceBar = role !== 'button' && {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  const pressable: PressableProps = {
    role,
    onPress: onPress && ((event) => admits(event) && onPress()),
    // Without this, VoiceOver presses by making up a touch.
    onAccessibilityTap: onPress && (() => props.disabled || onPress()),
    ...watch,
    ...spaceBar,
    ...props,
    style: ({ pressed }) => [styles.target, style, pressed && styles.pressed],
  };
  return { pressable, admits };
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target, userSelect: 'none' },
  pressed: { opacity: 0.6 },
});
