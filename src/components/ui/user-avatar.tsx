import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import AppIcon from '@/components/ui/app-icon';
import RemoteImage from '@/components/ui/remote-image';
import { useAppTheme } from '@/hooks/use-app-theme';
import { radii } from '@/theme/tokens';

/** A decorative round photo. The name beside it is what a screen reader says. */
export default function UserAvatar({
  url,
  size,
  style,
}: {
  url: string | null | undefined;
  size: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.surfaceVariant }, style]}
    >
      {url ? (
        <RemoteImage source={url} recyclingKey={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <AppIcon name="account" color={colors.outline} size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
});
