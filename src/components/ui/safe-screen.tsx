import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/use-app-theme';

/** The root of a screen: the background, clear of the status bar and the home bar. */
export default function SafeScreen({
  hasBottomInset = true,
  style,
  children,
}: {
  /** False in a tab, where the tab bar covers the home bar. */
  hasBottomInset?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 };
  return (
    <View style={[styles.fill, padding, { backgroundColor: colors.background }]}>
      <View style={[styles.fill, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
