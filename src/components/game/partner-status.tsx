import type { UserSummary } from '@charmade/contract/user-summaries';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import OverlayChip from '@/components/game/overlay-chip';
import AppText from '@/components/ui/app-text';
import PillButton from '@/components/ui/pill-button';
import UserAvatar from '@/components/ui/user-avatar';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useCall } from '@/hooks/use-call';
import type { GameConnection } from '@/hooks/use-game-heartbeat';
import { isLongName } from '@/lib/long-names';
import { spacing } from '@/theme/tokens';

const RECONNECTING_TEXT = 'Reconnecting…';

interface Placeholder {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** The placeholder for a partner who cannot be seen, and the notice of a dropped connection. */
export default function PartnerStatus({
  partner,
  connection,
  isHidden,
  isCompact,
  onShow,
}: {
  partner: UserSummary;
  connection: GameConnection;
  isHidden: boolean;
  /** Leaves out the photo. */
  isCompact: boolean;
  onShow: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const { room } = useCall();
  const { connectionStatus, isPartnerCameraEnabled, isPartnerMicEnabled } = useStore(room.store);

  function getPlaceholder(): Placeholder | null {
    if (isHidden) return { text: 'Hidden and muted', action: { label: 'Show again', onPress: onShow } };
    if (connectionStatus === 'failed' && (isPartnerCameraEnabled || isPartnerMicEnabled)) {
      return { text: "Video can't connect", action: { label: 'Retry', onPress: () => room.reconnect() } };
    }
    if (!isPartnerCameraEnabled) {
      return { text: `${isLongName(partner.displayName) ? 'Their' : `${partner.displayName}'s`} camera is off` };
    }
    return connectionStatus === 'connecting' ? { text: 'Connecting video…' } : null;
  }

  const placeholder = getPlaceholder();
  const isReconnecting = connection !== 'connected';
  useAnnouncement(isReconnecting ? RECONNECTING_TEXT : null);

  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[styles.status, isCompact && styles.compactStatus]}
    >
      {placeholder && !isCompact && (
        <UserAvatar
          url={isHidden ? null : partner.thumbnailUrl}
          size={104}
          style={{ backgroundColor: colors.surface }}
        />
      )}
      {isReconnecting && <OverlayChip text={RECONNECTING_TEXT} tone="accent" isBusy />}
      {placeholder && !isReconnecting && (
        <AppText
          variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {placeholder.text}
        </AppText>
      )}
      {placeholder?.action && !isReconnecting && <PillButton {...placeholder.action} variant="outlined" isCompact />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  compactStatus: { gap: spacing.xs },
});
