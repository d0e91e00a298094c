import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon, { type AppIconName } from '@/components/ui/app-icon';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii } from '@/theme/tokens';

/** The icon in a tinted circle that heads a sheet or an empty screen. */
export default function IconBadge({ icon, size = 56 }: { icon: AppIconName; size?: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors.primaryContainer }]}>
      <AppIcon name={icon} color={colors.primary} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
