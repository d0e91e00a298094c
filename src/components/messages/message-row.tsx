import type { SystemEvent } from '@charmade/contract/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import DeliveryStatus from '@/components/messages/delivery-status';
import PhotoBubble from '@/components/messages/photo-bubble';
import SystemMessage from '@/components/messages/system-message';
import TextBubble from '@/components/messages/text-bubble';
import AppText from '@/components/ui/app-text';
import RoundIconButton from '@/components/ui/round-icon-button';
import { formatTimeHeading } from '@/lib/message-labels';
import type { TimelineItem } from '@/lib/message-timeline';
import { getServerTime } from '@/stores/server-clock';
import { spacing } from '@/theme/tokens';

export interface MessageActions {
  /** Opens Report and Block for one of the partner's messages. */
  onOpenMenu: (message: { id: string }) => void;
  onOpenPhoto?: (messageId: string) => void;
  onRetry?: (messageId: string) => void;
  onDiscard?: (messageId: string) => void;
  renderSystemAction?: (event: SystemEvent) => ReactNode;
}

export default function MessageRow({
  item,
  partnerName,
  isCovered,
  onUncover,
  onOpenMenu,
  onOpenPhoto,
  onRetry,
  onDiscard,
  renderSystemAction,
}: MessageActions & { item: TimelineItem; partnerName: string; isCovered: boolean; onUncover: () => void }): ReactNode {
  const { id, kind, isOwn, systemEvent } = item;
  const openMenu = isOwn ? undefined : () => onOpenMenu(item);

  return (
    <View style={[!item.continuesGroup && styles.groupStart, item.isLatest && styles.latest]}>
      {item.hasTimeHeading && (
        <AppText variant="labelMedium" color="onSurfaceVariant" isCentered style={styles.timeHeading}>
          {formatTimeHeading(new Date(item.sentAt), getServerTime())}
        </AppText>
      )}
      {systemEvent ? (
        <SystemMessage key={id} event={systemEvent} isOwn={isOwn} partnerName={partnerName}>
          {renderSystemAction?.(systemEvent)}
        </SystemMessage>
      ) : (
        <>
          <View style={[styles.bubbleRow, isOwn && styles.ownBubbleRow]}>
            {kind === 'text' && <TextBubble item={item} partnerName={partnerName} onOpenMenu={openMenu} />}
            {kind === 'photo' && (
              <PhotoBubble
                item={item}
                partnerName={partnerName}
                isCovered={isCovered}
                onPress={isCovered ? onUncover : () => onOpenPhoto?.(id)}
              />
            )}
            {kind === 'photo' && openMenu && (
              <RoundIconButton icon="dots-horizontal" label="Photo options" onPress={openMenu} />
            )}
          </View>
          {isOwn && <DeliveryStatus item={item} onRetry={() => onRetry?.(id)} onDiscard={() => onDiscard?.(id)} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.sm },
  latest: { paddingBottom: spacing.xs },
  timeHeading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  bubbleRow: { flexDirection: 'row', alignItems: 'center' },
  ownBubbleRow: { justifyContent: 'flex-end' },
});
