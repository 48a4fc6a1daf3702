import { SECOND } from '@potty/core/time';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { Dock, FloatingBar, Ground } from '@/components/navigation/dock';
import { useTabBarClearance } from '@/components/controls/tab-bar-metrics';
import { uses12HourClock } from '@/lib/clock-style';
import { useLog } from '@/lib/hooks/use-log';
import { useNames } from '@/lib/hooks/use-names';
import type { TapReceipt } from '@/lib/log/taps';
import { radius, space, themedStyles, type ColorName } from '@/theme';
import { DogLine } from './dog-line';
import { undo } from './home-actions';
import { showSheet, showToast, useHomeState } from './home-state';
import { napHoldsRetry, receiptText } from './receipt-text';

/** An error stays until it is dismissed: it is the only sign that a tap was not saved. */
const SHOWN_FOR = { saved: 5 * SECOND, undone: 2 * SECOND, error: null };
const TEXT_SCALE = 1.2;
/** A line of words and two of note, and the bar's edges. */
const TALLEST = { text: 54, edges: 6 };

function useToastBottom(): number {
  return useTabBarClearance() - space.xs;
}

/** From the bottom of the screen to the top of the tallest toast. */
export function useToastReach(): number {
  const scale = Math.min(useWindowDimensions().fontScale, TEXT_SCALE);
  return useToastBottom() + TALLEST.edges + TALLEST.text * scale;
}

interface ToastButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

function ToastButton({ label, onPress, color = 'accentOnMain' }: ToastButtonProps): ReactNode {
  return (
    <QuickTappable onPress={onPress} style={useStyles().button}>
      <Text variant="smallStrong" color={color} maxFontSizeMultiplier={TEXT_SCALE}>
        {label}
      </Text>
    </QuickTappable>
  );
}

function withReceipt(act: (receipt: TapReceipt) => void): void {
  const { toast } = useHomeState.getState();
  if (toast?.kind === 'saved') act(toast.receipt);
}

function SavedButtons(): ReactNode {
  return (
    <>
      <ToastButton label="Earlier" onPress={() => withReceipt((receipt) => showSheet({ kind: 'correct', receipt }))} />
      <ToastButton label="Undo" onPress={() => withReceipt(undo)} />
    </>
  );
}

/** Around what the toast may cover: a finger that is too late for Undo must not press what lay beneath it. */
export function UnderToast({ children }: { children: ReactNode }): ReactNode {
  return <TouchZone meaning={useHomeState(({ toast }) => toast === null)}>{children}</TouchZone>;
}

/** Stays mounted while hidden, so that a tap only has to fill in the words. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const toast = useHomeState((state) => state.toast);
  const names = useNames();
  const bottom = useToastBottom();
  const holdsRetry = useLog((snapshot) => toast?.kind === 'saved' && napHoldsRetry(toast.receipt, snapshot));
  const text = toast && toast.kind !== 'error' && receiptText(toast.receipt, names, uses12HourClock(), holdsRetry);
  const note = text && (toast.kind === 'undone' ? 'Undone' : text.note);
  const spoken = text ? `${text.dogs}, ${text.event}. ${note}` : toast?.kind === 'error' && toast.message;

  useEffect(() => {
    const shownFor = toast && SHOWN_FOR[toast.kind];
    const timer = shownFor ? setTimeout(() => showToast(null), shownFor) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => {
    // iOS has no live regions.
    if (spoken && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken, toast]);

  return (
    <Dock aria-live="polite" bottom={bottom}>
      {toast && <Ground bottom={bottom} />}
      <FloatingBar
        testID="toast"
        style={[styles.toast, toast?.kind === 'error' && styles.error, !toast && styles.hidden]}
      >
        <View style={styles.words}>
          {toast?.kind === 'error' ? (
            <Text role="alert" variant="caption" color="danger" maxFontSizeMultiplier={TEXT_SCALE}>
              {toast.message}
            </Text>
          ) : (
            <DogLine
              dog={text ? text.dogs : ''}
              words={text ? text.event : ''}
              variant="small"
              color="onMain"
              maxFontSizeMultiplier={TEXT_SCALE}
            />
          )}
          {note ? (
            <Text variant="tinyStrong" color="onMain" numberOfLines={2} maxFontSizeMultiplier={TEXT_SCALE}>
              {note}
            </Text>
          ) : null}
        </View>
        <TouchZone meaning={toast}>
          {toast?.kind === 'error' && <ToastButton label="OK" color="accent" onPress={() => showToast(null)} />}
          {(!toast || toast.kind === 'saved') && <SavedButtons />}
        </TouchZone>
      </FloatingBar>
    </Dock>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    minHeight: 50,
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.card,
    borderColor: colors.main,
    backgroundColor: colors.main,
  },
  hidden: { display: 'none' },
  error: { borderColor: colors.dangerEdge, backgroundColor: colors.dangerTint },
  words: { flex: 1, paddingVertical: 2 },
  button: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm },
}));
