import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** A family for each weight: Android does not pick a loaded font's file by `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fonts;

function step(weight: FontWeight, fontSize: number, lineHeight: number) {
  return { fontFamily: fonts[weight], fontSize, lineHeight };
}

export const typeScale = {
  /** The balance, and the amount being paid. */
  display: step('bold', 34, 41),
  largeTitle: step('bold', 28, 34),
  /** Keypad digits and one-time codes. */
  digit: step('medium', 24, 30),
  title: step('bold', 20, 25),
  headline: step('semibold', 16, 22),
  body: step('regular', 16, 22),
  subhead: step('regular', 15, 20),
  footnote: step('regular', 13, 18),
  caption: step('regular', 12, 16),
  micro: step('medium', 11, 13),
  /** Small capitals above a section or a figure. */
  overline: { ...step('medium', 11, 16), letterSpacing: 0.7, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof typeScale;

/** True once the app can draw. A font that fails to load must not lock anyone out of their money. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  return loaded || error !== null;
}
