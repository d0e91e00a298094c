import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/use-app-theme';

/** Fills its parent with a spinner. Lists use `SkeletonBlock` instead. */
export default function LoadingState(): ReactNode {
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
