import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import OverlayText from '@/components/discovery/overlay-text';

/** One line over a photo. A long name is truncated together with its comma, and the age never is. */
export default function NameAndAge({
  displayName,
  age,
  variant,
}: {
  displayName: string;
  age: number;
  variant: 'headlineLarge' | 'headlineSmall' | 'titleMedium';
}): ReactNode {
  return (
    <View accessible style={styles.line}>
      <OverlayText variant={variant} style={styles.name}>
        {`${displayName},`}
      </OverlayText>
      <OverlayText variant={variant} style={styles.age}>{`\u00A0${age}`}</OverlayText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
