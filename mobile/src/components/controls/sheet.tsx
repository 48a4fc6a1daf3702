import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { duration, radius, size, space, themedStyles } from '@/theme';
import { IconButton } from './icon-button';
import { SheetInput } from './sheet-input';
import { Text } from './text';
import { TextInputContext } from './text-field';
import { noteUncovered, useTouchGuard } from './touch-guard';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called once the sheet has slid away, however it was closed. Unmount it here, and navigate only from here. */
  onClosed: () => void;
  /** A `TextField` works inside. Keep its state in a child: typing must not render the sheet itself. */
  children: ReactNode | ((close: () => void) => ReactNode);
}

const SLIDE = { duration: duration.sheet, easing: Easing.out(Easing.exp) };

/** Opens when mounted. It brings reanimated and gesture-handler with it, so load it lazily. */
export function Sheet({ title, subtitle, onClosed, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - size.column) / 2);
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, index.value + 1) }), [index]);
  const still = useReducedMotion();
  const [phase, setPhase] = useState<'open' | 'closing' | 'closed'>('open');
  const close = (): void => setPhase((current) => (current === 'open' ? 'closing' : current));
  const reportClosed = useEffectEvent(onClosed);
  const leaving = phase !== 'open';

  useEffect(() => {
    if (leaving) noteUncovered();
  }, [leaving]);
  useEffect(() => {
    if (phase === 'closed') reportClosed();
    if (phase !== 'closing') return;
    sheet.current?.forceClose();
    // The library reports nothing for a sheet that is closed while still opening.
    const timer = setTimeout(() => setPhase('closed'), still ? 0 : duration.sheet / 2);
    return () => clearTimeout(timer);
  }, [phase, still]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={close}>
      <GestureHandlerRootView style={[styles.fill, leaving && styles.inert]}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, fade]}>
          <Backdrop onPress={close} />
        </Animated.View>
        <BottomSheet
          ref={sheet}
          animatedIndex={index}
          animationConfigs={SLIDE}
          // Attached, it sits in a clipped box that a browser scrolls out of place when the focus enters early.
          detached
          enableOverDrag={false}
          enablePanDownToClose
          onClose={() => setPhase('closed')}
          topInset={insets.top + space.xl}
          keyboardBlurBehavior="restore"
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{ marginHorizontal }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ ...CONTENT, paddingBottom: insets.bottom + space.lg }}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="small" color="quiet">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon={X} label="Close" color="quiet" onPress={close} />
            </View>
            <TextInputContext value={SheetInput}>
              {typeof children === 'function' ? children(close) : children}
            </TextInputContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const { watch, admits } = useTouchGuard();
  return (
    <View
      {...watch}
      style={useStyles().fill}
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

const CONTENT = { gap: space.md, paddingHorizontal: space.lg };

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  background: { backgroundColor: colors.card, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.sm },
  titles: { flex: 1, minHeight: size.target, justifyContent: 'center' },
}));
