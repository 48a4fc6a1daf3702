import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { duration, radius, size, space, themedStyles } from '@/theme';
import { noteUncovered, useTouchGuard } from './touch-guard';

interface Frame {
  close: () => void;
  /** The most height that shows without scrolling. */
  room: number;
  /** Where the `Sheet` inside leaves its `onClosed`. */
  onClosedRef: RefObject<(() => void) | null>;
}

export const FrameContext = createContext<Frame | null>(null);

const HANDLE_HEIGHT = 20;
const SLIDE = { duration: duration.sheet, easing: Easing.out(Easing.exp) };

/**
 * The gestures and animations around a `Sheet`, which are most of the work of opening one. Mounted ahead, it waits out
 * of sight until its content has a height. It serves one opening: mount another for the next.
 */
export function SheetFrame({ open, children }: { open: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + space.xl;
  const { width, height } = useWindowDimensions();
  const marginHorizontal = Math.max(0, (width - size.column) / 2);
  const sheet = useRef<BottomSheet>(null);
  const onClosedRef = useRef<() => void>(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, index.get() + 1) }), [index]);
  const still = useReducedMotion();
  const [phase, setPhase] = useState<'ready' | 'closing' | 'closed'>('ready');
  const close = (): void => setPhase((current) => (current === 'ready' ? 'closing' : current));
  const leaving = phase !== 'ready';

  useEffect(() => {
    if (leaving) noteUncovered();
  }, [leaving]);
  useEffect(() => {
    if (phase === 'closed') onClosedRef.current?.();
    if (phase !== 'closing') return;
    sheet.current?.forceClose();
    // The library reports nothing for a sheet that is closed while still opening.
    const timer = setTimeout(() => setPhase('closed'), still ? 0 : duration.sheet / 2);
    return () => clearTimeout(timer);
  }, [phase, still]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, (!open || leaving) && styles.inert, !open && styles.unseen]}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fade]} />
        {open && <Backdrop onPress={close} />}
        <FrameContext value={{ close, onClosedRef, room: height - topInset - HANDLE_HEIGHT }}>
          <BottomSheet
            ref={sheet}
            animatedIndex={index}
            animationConfigs={SLIDE}
            // Attached, it sits in a clipped box that a browser scrolls out of place when the focus enters early.
            detached
            enableOverDrag={false}
            enablePanDownToClose
            onClose={() => setPhase('closed')}
            topInset={topInset}
            keyboardBlurBehavior="restore"
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={Background}
            handleComponent={Handle}
            style={{ marginHorizontal }}
          >
            {children}
          </BottomSheet>
        </FrameContext>
      </GestureHandlerRootView>
    </View>
  );
}

function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { watch, admits } = useTouchGuard();
  return (
    <View
      {...watch}
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => admits(event) && onPress()}
    />
  );
}

// The library's own background and handle announce themselves as sliders.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  // Keeps the layer a view of its own on a phone, whichever of the next two it has.
  layer: { zIndex: 1 },
  inert: { pointerEvents: 'none' },
  unseen: { opacity: 0 },
  scrim: { backgroundColor: colors.scrim },
  background: { backgroundColor: colors.card, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
