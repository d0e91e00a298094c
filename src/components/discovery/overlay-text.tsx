import type { ComponentProps, ReactNode } from 'react';

import AppText from '@/components/ui/app-text';
import { mediaColors } from '@/theme/tokens';

// Larger text would hide the photo. The full profile shows the same text at any size.
const MAX_FONT_SCALE = 1.3;

/** A line of text over a photo's scrim. */
export default function OverlayText({ style, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ color: mediaColors.text }, style]}
      {...textProps}
    />
  );
}
