/** A touch counts only for a control that stood under the finger, meaning the same, long enough to be seen. */
import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const TIME_TO_SEE = 400;

interface Touch {
  beganAt: number;
  stamp: number;
  /** Where the control stood. */
  box: { left: number; right: number; top: number; bottom: number };
  /** The second half of a double tap, whatever has come to lie there since the first. */
  repeats: boolean;
}

let lastPress: { stamp: number; box: Touch['box'] } | null = null;
let uncoveredAt = -Infinity;

/** The event's own time, which stays true when a busy app gets to the event late. */
function stampOf(event: GestureResponderEvent): number {
  return event.nativeEvent.timestamp ?? event.timeStamp;
}

function repeatsLastPress(event: GestureResponderEvent): boolean {
  if (!lastPress || stampOf(event) - lastPress.stamp >= TIME_TO_SEE) return false;
  const { pageX, pageY } = event.nativeEvent;
  const { left, right, top, bottom } = lastPress.box;
  return pageX >= left && pageX <= right && pageY >= top && pageY <= bottom;
}

function touchOn(control: View | null, event: GestureResponderEvent): Touch | null {
  if (!control) return null;
  const box = control.getBoundingClientRect();
  return { beganAt: performance.now(), stamp: stampOf(event), box, repeats: repeatsLastPress(event) };
}

/** Call when a sheet or dialog goes: all that it covered is new to the eye. */
export function noteUncovered(): void {
  uncoveredAt = performance.now();
}

/** When each zone around a control last changed. */
const Zones = createContext<readonly RefObject<number>[]>([]);
const NearestMeaning = createContext<unknown>(undefined);

/** For controls that move, or come to do something else, whenever `meaning` changes. It renders none of them again. */
export function TouchZone({ meaning, children }: { meaning: unknown; children: ReactNode }): ReactNode {
  const outer = useContext(Zones);
  const changedAt = useRef(-Infinity);
  const [zones] = useState([...outer, changedAt]);
  const shown = useRef(meaning);
  useLayoutEffect(() => {
    if (shown.current !== meaning) changedAt.current = performance.now();
    shown.current = meaning;
  }, [meaning]);
  return (
    <Zones value={zones}>
      <NearestMeaning value={meaning}>{children}</NearestMeaning>
    </Zones>
  );
}

/** Lies over a text field or a system picker, which take their touches unasked, until it could be seen. */
export function TouchShield(): ReactNode {
  const meaning = useContext(NearestMeaning);
  const [seen, setSeen] = useState(() => (lastPress ? null : { meaning }));
  const isNew = !seen || seen.meaning !== meaning;
  useEffect(() => {
    if (!isNew) return;
    const timer = setTimeout(() => setSeen({ meaning }), TIME_TO_SEE);
    return () => clearTimeout(timer);
  }, [isNew, meaning]);
  return isNew && <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />;
}

export interface TouchGuard {
  /** Props for the control's view. */
  watch: {
    ref: RefObject<View | null>;
    onStartShouldSetResponderCapture: (event: GestureResponderEvent) => boolean;
  };
  /** Whether to act on a press. One that no touch began, such as a keyboard's or a screen reader's, always passes. */
  admits: (event?: GestureResponderEvent) => boolean;
}

export function useTouchGuard(): TouchGuard {
  const zones = useContext(Zones);
  const control = useRef<View>(null);
  const shownAt = useRef(-Infinity);
  const begun = useRef<Touch | null>(null);
  useLayoutEffect(() => {
    // At launch the thumb is already on its way to a button whose place it knows.
    if (lastPress) shownAt.current = performance.now();
  }, []);

  const onStartShouldSetResponderCapture = (event: GestureResponderEvent): boolean => {
    begun.current = touchOn(control.current, event);
    return false;
  };
  const admits = (event?: GestureResponderEvent): boolean => {
    // Only a browser counts clicks: none for a key. It may also click a control that appeared after the finger came down.
    const { detail: clicks } = (event?.nativeEvent ?? {}) as { detail?: number };
    const touch = begun.current ?? (event && clicks ? touchOn(control.current, event) : null);
    begun.current = null;
    if (!touch || (clicks === 0 && event?.type !== 'touchend')) return true;

    const seenFor = touch.beganAt - Math.max(shownAt.current, uncoveredAt, ...zones.map((zone) => zone.current));
    if (touch.repeats || seenFor < TIME_TO_SEE) {
      // A browser follows a lifted finger with a click, which is the same touch.
      if (event?.type === 'touchend') begun.current = touch;
      else event?.preventDefault();
      return false;
    }
    lastPress = { stamp: event ? stampOf(event) : touch.stamp, box: touch.box };
    return true;
  };
  return { watch: { ref: control, onStartShouldSetResponderCapture }, admits };
}
