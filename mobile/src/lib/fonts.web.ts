import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { StyleSheet } from 'react-native';
import type { Typeface } from './fonts';

// On web an asset is its address. `swap` paints in the system font until the file arrives.
document.fonts.add(new FontFace('Inter', `url("${Inter_400Regular}")`, { weight: '400', display: 'swap' }));
document.fonts.add(new FontFace('Inter', `url("${Inter_600SemiBold}")`, { weight: '600', display: 'swap' }));

const fontFamily = 'Inter, system-ui, Roboto, Arial, sans-serif';
const typeface: Typeface = StyleSheet.create({ 400: { fontFamily }, 600: { fontFamily } });

export function useTypeface(): Typeface {
  return typeface;
}
