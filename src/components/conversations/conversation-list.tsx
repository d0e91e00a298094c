import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AdPlacement from '@/components/ads/ad-placement';
import ConversationListSkeleton from '@/components/conversations/conversation-list-skeleton';
import ConversationRow from '@/components/conversations/conversation-row';
import EmptyState from '@/components/ui/empty-state';
import ErrorState from '@/components/ui/error-state';
import PillButton from '@/components/ui/pill-button';
import { useConversations } from '@/hooks/use-conversations';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { showErrorToast } from '@/stores/toasts';
import { spacing } from '@/theme/tokens';

export default function ConversationList(): ReactNode {
  const router = useRouter();
  const { data: conversations, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useConversations();
  const hasLargeText = useHasLargeText();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refetch({ throwOnError: true }).catch(showErrorToast);
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  if (!conversations) return error ? <ErrorState error={error} onRetry={refetch} /> : <ConversationListSkeleton />;

  const ad = (
    <View style={styles.ad}>
      <AdPlacement placement="chats" />
    </View>
  );

  if (conversations.length === 0) {
    return (
      <>
        <EmptyState
          icon="chat-outline"
          title="No chats yet"
          message="When you match with someone, your chat starts here."
        >
          <PillButton label="Discover people" onPress={() => router.navigate('/')} />
        </EmptyState>
        {!hasLargeText && ad}
      </>
    );
  }

  return (
    <FlashList
      data={conversations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      // A conversation that moves to the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={() => !error && loadNextPage()}
      ListFooterComponent={
        <>
          {hasNextPage && (
            <PillButton label="Older chats" variant="text" isLoading={isFetchingNextPage} onPress={loadNextPage} />
          )}
          {ad}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ ad: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
