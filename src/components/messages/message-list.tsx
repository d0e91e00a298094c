import type { Message } from '@charmade/contract/messages';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import MessageRow, { type MessageActions } from '@/components/messages/message-row';
import { useEndAnchoring } from '@/hooks/use-end-anchoring';
import { buildTimeline, type TimelineItem } from '@/lib/message-timeline';
import type { PendingMessage } from '@/lib/pending-messages';
import { spacing } from '@/theme/tokens';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** The messages of a conversation or a Hello, anchored to the newest. */
export default function MessageList({
  messages,
  pendingMessages = [],
  ownId,
  partnerName,
  emptyState,
  header,
  onStartReached,
  ...actions
}: MessageActions & {
  /** Oldest first. */
  messages: Message[];
  pendingMessages?: PendingMessage[];
  ownId: string | undefined;
  partnerName: string;
  emptyState?: ReactNode;
  header?: ReactElement | null;
  onStartReached?: () => void;
}): ReactNode {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const anchoringProps = useEndAnchoring(listRef);
  // Rows are recycled, so the list remembers which photos were uncovered.
  const [uncoveredIds, setUncoveredIds] = useState<string[]>([]);
  const timeline = buildTimeline(messages, pendingMessages, ownId);
  const latestItem = timeline.at(-1);
  const latestOwnId = latestItem?.isOwn ? latestItem.id : null;

  // Sending brings the member back from older messages.
  useEffect(() => {
    if (latestOwnId) listRef.current?.scrollToEnd({ animated: false });
  }, [latestOwnId]);

  if (timeline.length === 0) return <View style={styles.fill}>{emptyState}</View>;
  return (
    <FlashList
      ref={listRef}
      data={timeline}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <MessageRow
          item={item}
          partnerName={partnerName}
          isCovered={!item.isOwn && !uncoveredIds.includes(item.id)}
          onUncover={() => setUncoveredIds([...uncoveredIds, item.id])}
          {...actions}
        />
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onStartReached={onStartReached}
      onStartReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...anchoringProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.md },
});
