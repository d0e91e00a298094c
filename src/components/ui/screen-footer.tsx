import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';
import { spacing } from '@/theme/tokens';

/** The actions under scrolling content, which fades out above them. */
export default function ScreenFooter({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { background } = useAppTheme().colors;
  return (
    <View style={[styles.footer, { backgroundColor: background }, style]} {...viewProps}>
      {/* On iOS, `transparent` is transparent black, which would tint the fade grey. */}
      <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  fade: { position: 'absolute', top: -spacing.lg, left: 0, right: 0, height: spacing.lg, pointerEvents: 'none' },
});
