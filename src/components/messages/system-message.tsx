import type { SystemEvent } from '@charmade/contract/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppIcon from '@/components/ui/app-icon';
import AppText from '@/components/ui/app-text';
import { useAppTheme } from '@/hooks/use-app-theme';
import { formatSystemEvent } from '@/lib/message-labels';
import { radii, spacing } from '@/theme/tokens';

export default function SystemMessage({
  event,
  isOwn,
  partnerName,
  children,
}: {
  event: SystemEvent;
  isOwn: boolean;
  partnerName: string;
  /** An action under the message. */
  children?: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.notice, { backgroundColor: colors.secondaryContainer }]}>
        <AppIcon
          name={event.type === 'game_score' ? 'trophy-outline' : 'clock-outline'}
          color={colors.secondary}
          size={20}
        />
        <AppText variant="titleSmall" color="onSecondaryContainer" style={styles.text}>
          {formatSystemEvent(event, isOwn, partnerName)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingVertical: spacing.xs },
  notice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
  text: { flexShrink: 1 },
});
