import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type ColorRole, darkColors, lightColors } from '@/theme/colors';
import { typeScale } from '@/theme/typography';

export type AppTheme = MD3Theme & { colors: Record<ColorRole, string> };

/** Sets Paper's remaining roles from ours, so that none of its default purple shows. */
function createTheme(baseTheme: MD3Theme, colors: Record<ColorRole, string>, inversePrimary: string): AppTheme {
  const { surface, surfaceVariant, onSurface } = colors;
  return {
    ...baseTheme,
    fonts: typeScale,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: onSurface,
      tertiary: colors.gold,
      onTertiary: surface,
      tertiaryContainer: colors.goldContainer,
      onTertiaryContainer: colors.onGoldContainer,
      surfaceDisabled: surfaceVariant,
      onSurfaceDisabled: colors.outline,
      inverseSurface: onSurface,
      inverseOnSurface: colors.background,
      inversePrimary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surfaceVariant,
        level5: surfaceVariant,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors, darkColors.primary);
export const darkTheme = createTheme(MD3DarkTheme, darkColors, lightColors.primary);
