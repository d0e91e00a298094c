// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme, so importing either bundles all of Paper.
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import { type ColorRole, darkColors, lightColors } from '@/theme/colors';
import { typeScale } from '@/theme/typography';

export type AppTheme = MD3Theme & { colors: Record<ColorRole, string> };

/** Sets Paper's remaining roles from ours, so that none of its default purple shows. */
function createTheme({ isDark }: { isDark: boolean }): AppTheme {
  const [colors, inverseColors] = isDark ? [darkColors, lightColors] : [lightColors, darkColors];
  const { surface, surfaceVariant, onSurface } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: typeScale,
    colors: {
      ...DefaultTheme.colors,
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
      inversePrimary: inverseColors.primary,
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

export const lightTheme = createTheme({ isDark: false });
export const darkTheme = createTheme({ isDark: true });
