import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from '@/components/ui/app-icon';
import RemoteImage from '@/components/ui/remote-image';
import { useAppTheme } from '@/hooks/use-app-theme';

/** Fills its parent with a decorative photo. A silhouette shows while there is none. */
export default function ProfilePhoto({
  url,
  placeholderUrl,
}: {
  url: string | null | undefined;
  /** A smaller copy, shown until `url` has loaded. */
  placeholderUrl?: string;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: colors.outlineVariant }]}>
      <AppIcon name="account" color={colors.outline} size={72} />
      {url ? (
        <RemoteImage
          source={url}
          placeholder={placeholderUrl && { uri: placeholderUrl }}
          placeholderContentFit="cover"
          recyclingKey={url}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
