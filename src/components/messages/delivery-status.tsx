import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import type { TimelineItem } from '@/lib/message-timeline';
import { spacing } from '@/theme/tokens';

/** The line under one of the member's own messages. Only a failure shows under any but the latest. */
export default function DeliveryStatus({
  item: { state, errorMessage, isLatest },
  onRetry,
  onDiscard,
}: {
  item: TimelineItem;
  onRetry: () => void;
  onDiscard: () => void;
}): ReactNode {
  if (state === 'failed') {
    return (
      <View style={styles.status}>
        <AppText role="alert" variant="bodyMedium" color="error" style={styles.error}>
          Not sent. {errorMessage}
        </AppText>
        <View style={styles.actions}>
          <PillButton label="Delete" icon="trash-can-outline" variant="text" onPress={onDiscard} />
          <PillButton label="Retry" icon="refresh" variant="text" onPress={onRetry} style={styles.lastAction} />
        </View>
      </View>
    );
  }
  if (!isLatest) return null;
  return (
    <View style={styles.status}>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {state === 'sending' ? 'Sending…' : 'Sent'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', paddingHorizontal: spacing.xs, paddingTop: spacing.xs / 2 },
  error: { maxWidth: '80%', textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  lastAction: { paddingEnd: 0 },
});
