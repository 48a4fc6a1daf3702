import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';

export type Typeface = Record<'400' | '600', TextStyle>;

const SYSTEM: Typeface = { 400: {}, 600: {} };
// Each file is a family of its own. Asked for a weight as well, Android would thicken the semibold again.
const INTER: Typeface = {
  400: { fontFamily: 'Inter_400Regular', fontWeight: 'normal' },
  600: { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' },
};

/** The font style for each weight: the system's until Inter has loaded, so that no screen waits for it. */
export const useTypeface: () => Typeface = create<Typeface>((set) => {
  loadAsync({ Inter_400Regular, Inter_600SemiBold }).then(
    () => set(INTER),
    (error: unknown) => console.warn('Inter did not load, so the system font stays', error),
  );
  return SYSTEM;
});
