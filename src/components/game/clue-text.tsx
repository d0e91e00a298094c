import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { calculateClueFontSize } from '@/lib/clue-font-size';
import { spacing } from '@/theme/tokens';

const LINE_HEIGHT_RATIO = 1.2;

export default function ClueText({
  text,
  variant,
}: {
  text: string;
  variant: 'displayLarge' | 'displayMedium';
}): ReactNode {
  const { fonts } = useAppTheme();
  const { width } = useWindowDimensions();
  const fontSize = calculateClueFontSize(text, width - 2 * spacing.lg, fonts[variant].fontSize);
  return (
    <AppText
      testID="clue"
      variant={variant}
      isCentered
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {text}
    </AppText>
  );
}
