import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import SkeletonBlock from '@/components/ui/skeleton-block';
import { radii, spacing } from '@/theme/tokens';

export default function MessageListSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading messages" style={styles.list}>
      <SkeletonBlock style={[styles.bubble, { width: '55%' }]} />
      <SkeletonBlock style={[styles.bubble, { width: '65%', alignSelf: 'flex-end' }]} />
      <SkeletonBlock style={[styles.bubble, { width: '40%' }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: spacing.md, padding: spacing.md, overflow: 'hidden' },
  bubble: { height: 44, borderRadius: radii.tile },
});
