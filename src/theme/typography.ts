import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import type { MD3Theme } from 'react-native-paper';

import { fontFamilies } from '@/theme/tokens';

export const fontAssets = { BricolageGrotesque_700Bold, Figtree_400Regular, Figtree_600SemiBold };

/** The weight is in the font file. Any other `fontWeight` makes Android fall back to the system font. */
function createTypeStyle(fontFamily: string, fontSize: number, lineHeight: number): MD3Theme['fonts']['bodyLarge'] {
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 };
}

export const typeScale: MD3Theme['fonts'] = {
  default: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 },
  displayLarge: createTypeStyle(fontFamilies.title, 56, 66),
  displayMedium: createTypeStyle(fontFamilies.title, 44, 52),
  displaySmall: createTypeStyle(fontFamilies.title, 36, 44),
  headlineLarge: createTypeStyle(fontFamilies.title, 32, 38),
  headlineMedium: createTypeStyle(fontFamilies.title, 28, 34),
  headlineSmall: createTypeStyle(fontFamilies.title, 24, 30),
  titleLarge: createTypeStyle(fontFamilies.title, 20, 26),
  titleMedium: createTypeStyle(fontFamilies.semiBold, 16, 22),
  titleSmall: createTypeStyle(fontFamilies.semiBold, 14, 20),
  bodyLarge: createTypeStyle(fontFamilies.regular, 16, 22),
  bodyMedium: createTypeStyle(fontFamilies.regular, 14, 20),
  bodySmall: createTypeStyle(fontFamilies.regular, 12, 16),
  labelLarge: createTypeStyle(fontFamilies.semiBold, 14, 20),
  labelMedium: createTypeStyle(fontFamilies.semiBold, 12, 16),
  labelSmall: createTypeStyle(fontFamilies.semiBold, 11, 16),
};
