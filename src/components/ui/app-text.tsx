import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { type MD3TypescaleKey, Text } from 'react-native-paper';

import { useAppTheme } from '@/hooks/use-app-theme';
import { clampNumber } from '@/lib/numbers';
import type { ColorRole } from '@/theme/colors';

const MAX_FONT_SCALE = 2;
// Titles are large already, so they grow only until they are a little larger than body text at `MAX_FONT_SCALE`.
const SCALED_TITLE_FONT_SIZE = 34;
const MIN_TITLE_FONT_SCALE = 1.3;

export default function AppText({
  variant = 'bodyLarge',
  color = 'onSurface',
  isCentered = false,
  style,
  children,
  ...textProps
}: TextProps & { variant?: `${MD3TypescaleKey}`; color?: ColorRole; isCentered?: boolean }): ReactNode {
  const { colors, fonts } = useAppTheme();
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={clampNumber(
        SCALED_TITLE_FONT_SIZE / fonts[variant].fontSize,
        MIN_TITLE_FONT_SCALE,
        MAX_FONT_SCALE,
      )}
      style={[{ color: colors[color], textAlign: isCentered ? 'center' : 'auto' }, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
