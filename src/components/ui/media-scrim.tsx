import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { mediaColors } from '@/theme/tokens';

const { scrimOpaque, scrim, scrimTransparent } = mediaColors;

/** The dark gradient behind text at one edge of a photo or video. */
export default function MediaScrim({
  edge,
  style,
  children,
}: {
  edge: 'top' | 'bottom';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactNode {
  return (
    <LinearGradient
      colors={edge === 'top' ? [scrimOpaque, scrim, scrimTransparent] : [scrimTransparent, scrim, scrimOpaque]}
      style={[styles.scrim, styles[edge], style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
