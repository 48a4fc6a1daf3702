import type { EntryType } from '@potty/core/records';
import type { SessionKind } from '@potty/core/dog-state';
import { facesBothWays, sessionAction, tapLabel, type TapAction } from '@potty/core/taps';
import type { ReactNode } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EntryIcon } from '@/components/controls/entry-icon';
import { QuickTappable } from '@/components/controls/quick-tappable';
import { Text } from '@/components/controls/text';
import { TouchZone } from '@/components/controls/touch-guard';
import { useLog } from '@/lib/hooks/use-log';
import { shownDogs } from '@/lib/log/shown-dogs';
import { radius, size, space, themedStyles } from '@/theme';
import { useHeroSize } from './hero-frame';
import { hold, press } from './home-actions';
import { useToastReach } from './toast';

const FULL_HEIGHT = 280;

const LOOKS = {
  outside: { icon: 'accentOnMain', iconSize: 26, ink: 'onMain', variant: 'smallStrong' },
  accident: { icon: 'attention', iconSize: 20, ink: 'text', variant: 'smallStrong' },
  routine: { icon: 'accent', iconSize: 20, ink: 'text', variant: 'captionStrong' },
  running: { icon: 'accent', iconSize: 20, ink: 'text', variant: 'captionStrong' },
} as const;

const EITHER_LABELS = { nap: 'Nap start/end', crate: 'Crate in/out' };

/** For screen readers, which have no long press of their own. */
const ACTIONS = [{ name: 'longpress', label: 'Log it at an earlier time' }];

interface LogButtonProps {
  action: TapAction;
  label?: string;
  look: keyof typeof LOOKS;
  icon: EntryType;
  secondIcon?: EntryType;
}

function LogButton({ action, label, look, icon, secondIcon }: LogButtonProps): ReactNode {
  const styles = useStyles();
  const { icon: color, iconSize, ink, variant } = LOOKS[look];
  const first = <EntryIcon type={icon} color={color} size={iconSize} />;
  return (
    <QuickTappable
      onPress={() => press(action)}
      onLongPress={() => hold(action)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => hold(action)}
      style={[styles.button, styles[look]]}
    >
      {secondIcon ? (
        <View style={styles.icons}>
          {first}
          <EntryIcon type={secondIcon} color={color} size={iconSize} />
        </View>
      ) : (
        first
      )}
      <Text variant={variant} color={ink} centered maxFontSizeMultiplier={1.6} style={styles.label}>
        {label ?? tapLabel(action)}
      </Text>
    </QuickTappable>
  );
}

function SessionButton({ kind }: { kind: SessionKind }): ReactNode {
  const action = useLog((snapshot) => sessionAction(kind, shownDogs(snapshot)));
  const isEither = useLog((snapshot) => facesBothWays(action, shownDogs(snapshot)));
  const label = isEither ? EITHER_LABELS[kind] : tapLabel(action);
  const start = kind === 'nap' ? 'nap_start' : 'crate_in';
  return (
    <TouchZone meaning={label}>
      <LogButton action={action} label={label} look={action === start ? 'routine' : 'running'} icon={start} />
    </TouchZone>
  );
}

/** On a short phone the buttons give up height, so that the toast covers none. It depends on the phone alone. */
function useGridHeight(): number {
  const above = useSafeAreaInsets().top + size.target + useHeroSize().height + 3 * space.sm;
  return Math.min(FULL_HEIGHT, useWindowDimensions().height - above - useToastReach());
}

export function LogGrid(): ReactNode {
  const styles = useStyles();
  const minHeight = useGridHeight();
  return (
    <View testID="log-grid" style={[styles.grid, { minHeight }]}>
      <View style={[styles.row, styles.firstRow]}>
        <LogButton action="pee_outside" look="outside" icon="pee" />
        <LogButton action="poop_outside" look="outside" icon="poop" />
        <LogButton action="both_outside" look="outside" icon="pee" secondIcon="poop" />
      </View>
      <View style={styles.row}>
        <LogButton action="pee_accident" look="accident" icon="pee" />
        <LogButton action="poop_accident" look="accident" icon="poop" />
      </View>
      <View style={styles.row}>
        <LogButton action="meal" look="routine" icon="meal" />
        <LogButton action="water" look="routine" icon="water" />
        <LogButton action="walk" look="routine" icon="walk" />
      </View>
      <View style={styles.row}>
        <SessionButton kind="nap" />
        <SessionButton kind="crate" />
        <LogButton action="wake" look="routine" icon="wake" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const outlined = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card };
  // A narrow phone needs the whole width for one line. Larger text takes two, and would push the icon to the edge.
  const accidentInset = PixelRatio.getFontScale() > 1 ? space.sm : 0;
  return {
    grid: { gap: space.sm },
    row: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
    firstRow: { flexGrow: 3 },
    button: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      padding: space.xs,
      borderRadius: radius.card,
    },
    outside: { gap: 6, backgroundColor: colors.main },
    accident: { ...outlined, flexDirection: 'row', gap: 6, paddingHorizontal: accidentInset },
    routine: outlined,
    running: { ...outlined, borderColor: colors.accentEdge, backgroundColor: colors.accentTint },
    icons: { flexDirection: 'row' },
    label: { flexShrink: 1 },
  };
});
