import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { radius, space, useColors } from '@/theme';

/** The hero's text grows this much with the phone's text size, and no more: the buttons must stay within reach. */
export const HERO_TEXT_SCALE = 1.5;
const SPACING_HEIGHT = 68;
const TEXT_HEIGHT = 80;
const LINE_HEIGHT = 18;
/** What the longest reminder line needs to stay on one line. */
const ONE_LINE_WIDTH = 370;

/** The hero's size depends on the phone alone, never on what it says, so that the buttons below it never move. */
export function useHeroSize(): { height: number; lines: number } {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), HERO_TEXT_SCALE);
  const lines = width / scale < ONE_LINE_WIDTH ? 2 : 1;
  return { height: Math.round(SPACING_HEIGHT + (TEXT_HEIGHT + (lines - 1) * LINE_HEIGHT) * scale), lines };
}

interface BackdropProps {
  due: boolean;
  silent?: boolean;
  /** Whose reminder settings the bell opens. */
  dogId?: string;
}

function Backdrop({ due }: { due: boolean }): ReactNode {
  const colors = useColors();
  const circle = { backgroundColor: due ? colors.attentionEdge : colors.accentEdge };
  return (
    <LinearGradient
      colors={[due ? colors.attentionTint : colors.accentTint, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <View style={[styles.circle, styles.large, circle]} />
      <View style={[styles.circle, styles.small, circle]} />
    </LinearGradient>
  );
}

function BellButton({ due, silent, dogId }: BackdropProps): ReactNode {
  return (
    <IconButton
      icon={silent ? BellOff : Bell}
      label="Reminder settings"
      color={due ? 'attention' : 'accent'}
      onPress={() => router.push({ pathname: '/reminders', params: dogId ? { dog: dogId } : {} })}
      style={styles.bell}
    />
  );
}

export function HeroFrame({ children, ...bell }: BackdropProps & { children: ReactNode }): ReactNode {
  const { height } = useHeroSize();
  return (
    <View testID="hero" style={[styles.hero, { height }]}>
      <Backdrop due={bell.due} />
      {children}
      <BellButton {...bell} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingHorizontal: 20,
    paddingTop: 14,
    paddingBottom: space.md,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  circle: { position: 'absolute', borderRadius: radius.pill },
  large: { width: 150, height: 150, top: -62, right: -24, opacity: 0.28 },
  small: { width: 110, height: 110, bottom: -58, right: 56, opacity: 0.18 },
  bell: { position: 'absolute', top: space.xs, right: space.sm },
});
