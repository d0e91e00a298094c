import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import { spacing } from '@/theme/tokens';

export default function FormHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="titleLarge">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="titleMedium" color="onSurfaceVariant">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
