import type { Conversation } from '@charmade/contract/conversations';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import CountBadge from '@/components/ui/count-badge';
import UserAvatar from '@/components/ui/user-avatar';
import { useAppTheme } from '@/hooks/use-app-theme';
import { usePendingMessages } from '@/hooks/use-outbox';
import { formatConversationPreview, formatListTime } from '@/lib/message-labels';
import { getServerTime } from '@/stores/server-clock';
import type { ColorRole } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

export const ROW_AVATAR_SIZE = 60;

function getPreviewColor({ state, lastMessage, unreadCount }: Conversation): ColorRole {
  if (state === 'open' && !lastMessage) return 'primary';
  return unreadCount > 0 ? 'onSurface' : 'onSurfaceVariant';
}

export default function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { colors } = useAppTheme();
  const router = useRouter();
  const { id, partner, unreadCount, lastMessageAt } = conversation;
  const hasFailedMessage = usePendingMessages(id).some(({ state }) => state === 'failed');
  const preview = hasFailedMessage ? 'Message not sent' : formatConversationPreview(conversation);
  const time = formatListTime(new Date(lastMessageAt), getServerTime());
  const isUnread = unreadCount > 0;

  return (
    <Pressable
      role="button"
      aria-label={[partner.displayName, isUnread && `${unreadCount} unread`, preview, time].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/conversations/[id]', params: { id } })}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
    >
      <UserAvatar url={partner.thumbnailUrl} size={ROW_AVATAR_SIZE} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="titleMedium" numberOfLines={1} style={styles.fill}>
            {partner.displayName}
          </AppText>
          <AppText variant={isUnread ? 'labelMedium' : 'bodySmall'} color={isUnread ? 'primary' : 'onSurfaceVariant'}>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'titleSmall' : 'bodyMedium'}
            color={hasFailedMessage ? 'error' : getPreviewColor(conversation)}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xs / 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
