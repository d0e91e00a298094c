import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_AVATAR_SIZE } from '@/components/conversations/conversation-row';
import SkeletonBlock from '@/components/ui/skeleton-block';
import { radii, spacing } from '@/theme/tokens';

const ROW_COUNT = 5;

export default function ConversationListSkeleton(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading chats">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock style={styles.avatar} />
          <View style={styles.lines}>
            <SkeletonBlock style={styles.name} />
            <SkeletonBlock style={styles.preview} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg, marginHorizontal: spacing.lg + spacing.xs, marginVertical: spacing.sm },
  avatar: { width: ROW_AVATAR_SIZE, height: ROW_AVATAR_SIZE, borderRadius: radii.pill },
  lines: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  name: { width: '35%', height: 16 },
  preview: { width: '80%', height: 12 },
});
