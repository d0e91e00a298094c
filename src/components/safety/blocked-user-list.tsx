import type { Block } from '@charmade/contract/blocks';
import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from '@/components/ui/app-text';
import EmptyState from '@/components/ui/empty-state';
import ErrorState from '@/components/ui/error-state';
import PillButton from '@/components/ui/pill-button';
import SkeletonBlock from '@/components/ui/skeleton-block';
import { useBlocks } from '@/hooks/use-blocks';
import { CONTROL_HEIGHT, spacing } from '@/theme/tokens';

const SKELETON_ROW_COUNT = 3;

export default function BlockedUserList({ onUnblock }: { onUnblock: (block: Block) => void }): ReactNode {
  const { data: blocks, error, refetch, hasNextPage, isFetching, fetchNextPage } = useBlocks();

  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;

  if (!blocks) {
    return (
      <View style={styles.list}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <SkeletonBlock key={index} style={styles.skeletonRow} />
        ))}
      </View>
    );
  }

  if (blocks.length === 0) {
    return (
      <EmptyState
        icon="shield-check-outline"
        title="You haven't blocked anyone"
        message="You can block someone from their profile, a chat, a Hello or a game."
      />
    );
  }

  return (
    <FlashList
      data={blocks}
      keyExtractor={(block) => block.userId}
      contentContainerStyle={styles.list}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ItemSeparatorComponent={() => <Divider />}
      ListHeaderComponent={
        <AppText color="onSurfaceVariant" style={styles.description}>
          {"These people can't see you or contact you, and weren't told that you blocked them."}
        </AppText>
      }
      renderItem={({ item: block }) => (
        <View style={styles.row}>
          <View style={styles.rowText}>
            <AppText variant="titleMedium">{block.displayName}</AppText>
            <AppText variant="bodyMedium" color="onSurfaceVariant">
              Blocked {format(block.blockedAt, 'd MMM yyyy')}
            </AppText>
          </View>
          <PillButton
            label="Unblock"
            accessibilityLabel={`Unblock ${block.displayName}`}
            variant="outlined"
            isCompact
            onPress={() => onUnblock(block)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  description: { marginBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  rowText: { flexGrow: 1, flexShrink: 1 },
  skeletonRow: { height: CONTROL_HEIGHT, marginBottom: spacing.lg },
});
