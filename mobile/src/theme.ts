import { createContext, createElement, useContext, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, type ColorSchemeName, type TextStyle } from 'react-native';

const light = {
  page: '#F5F8F9',
  card: '#FFFFFF',
  border: '#DFE7EA',
  /** The edge of a field and the track of a switch that is off. */
  outline: '#84949B',
  text: '#152126',
  quiet: '#5C6970',
  accentTint: '#DDF3FB',
  accentEdge: '#9ADCF3',
  accentFill: '#47B9E2',
  accent: '#0F6C90',
  main: '#152126',
  onMain: '#FFFFFF',
  accentOnMain: '#9ADCF3',
  good: '#2F7049',
  goodTint: '#E3F3E9',
  attention: '#8A5A10',
  attentionTint: '#FBF0DC',
  attentionEdge: '#EFD5A4',
  danger: '#B03A45',
  dangerTint: '#FCEFF0',
  dangerEdge: '#E8B4B9',
  scrim: '#0D141780',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0D1417',
  card: '#172126',
  border: '#2B3A41',
  outline: '#62747C',
  text: '#E6EEF1',
  quiet: '#9DACB3',
  accentTint: '#12323F',
  accentEdge: '#1F5569',
  accentFill: '#47B9E2',
  accent: '#7FCDEB',
  main: '#1F5569',
  onMain: '#E6EEF1',
  accentOnMain: '#9ADCF3',
  good: '#7CC79A',
  goodTint: '#15301F',
  attention: '#E3B262',
  attentionTint: '#33280F',
  attentionEdge: '#5C4819',
  danger: '#F0929A',
  dangerTint: '#35191D',
  dangerEdge: '#6B3238',
  scrim: '#000000A6',
};

export const palettes = { light, dark };
type Scheme = keyof typeof palettes;

/** For what is the same in both schemes: a QR code, a switch's thumb, an initial on a dog's colour. */
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** Each stands out from both schemes' cards and carries a white initial. */
export const DOG_COLORS = [
  { name: 'Blue', color: '#147AA3' },
  { name: 'Purple', color: '#8659C4' },
  { name: 'Orange', color: '#BC5514' },
  { name: 'Green', color: '#35804F' },
  { name: 'Pink', color: '#C4407F' },
  { name: 'Gold', color: '#916F0A' },
  { name: 'Teal', color: '#0E8079' },
  { name: 'Red', color: '#CB4040' },
  { name: 'Brown', color: '#92694B' },
  { name: 'Slate', color: '#62748A' },
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { hero: 28, bar: 26, sheet: 24, card: 18, control: 16, pill: 999 } as const;
export const size = { target: 44, control: 52, icon: 20, column: 720, narrowColumn: 420 } as const;
export const duration = { sheet: 300 } as const;
export const FLOATING_SHADOW = '0 8px 28px rgba(13, 20, 23, 0.14)';

export const textStyles = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '600', letterSpacing: -0.5 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '600', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  smallStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tinyStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tiny: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 1, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

function luminance(color: string): number {
  const channel = (start: number): number => {
    const value = parseInt(color.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** WCAG's contrast ratio of two `#RRGGBB` colours. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** White or black, whichever reads on a `#RRGGBB` ground. */
export function inkOn(color: string): string {
  return contrast(color, WHITE) >= 4.5 ? WHITE : BLACK;
}

const SystemScheme = createContext<ColorSchemeName>('light');

/** Goes around each React root. Every text and button reads the scheme, and they share this one listener. */
export function SchemeProvider({ children }: { children?: ReactNode }): ReactNode {
  return createElement(SystemScheme, { value: useColorScheme() }, children);
}

export function useScheme(): Scheme {
  return useContext(SystemScheme) === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** `const useStyles = themedStyles((colors) => ({ … }))` builds each scheme's style sheet once, on first use. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  return function useStyles(): T {
    const current = useScheme();
    return (built[current] ??= StyleSheet.create(build(palettes[current])));
  };
}
