import type { UserSummary } from '@charmade/contract/user-summaries';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

const RECONNECTING_TEXT = 'Reconnecting…';
// In less room, as with the keyboard open, the photo would touch the toggles and the member's own tile.
const MIN_HEIGHT_FOR_PHOTO = 300;

interface Placeholder {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** The placeholder for a partner who cannot be seen, and the notice of a dropped connection. */
export default function PartnerStatus({
  partner,
  connection,
  isHidden,
  isBelowToggles,
  onShow,
}: {
  partner: UserSummary;
  connection: GameConnection;
  isHidden: boolean;
  /** Leaves room for the hint beside the microphone toggle. */
  isBelowToggles: boolean;
  onShow: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const { room } = useCall();
  const { connectionStatus, isPartnerCameraEnabled, isPartnerMicEnabled } = useStore(room.store);
  const [hasRoomForPhoto, setHasRoomForPhoto] = useState(false);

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
    <View
      onLayout={({ nativeEvent }) => setHasRoomForPhoto(nativeEvent.layout.height >= MIN_HEIGHT_FOR_PHOTO)}
      style={[StyleSheet.absoluteFill, styles.status, isBelowToggles && styles.belowToggles]}
    >
      {placeholder && hasRoomForPhoto && (
        <UserAvatar
          url={isHidden ? null : partner.thumbnailUrl}
          size={104}
          style={{ backgroundColor: colors.surface }}
        />
      )}
      {isReconnecting && <OverlayChip text={RECONNECTING_TEXT} tone="accent" isBusy />}
      {placeholder && !isReconnecting && (
        <AppText color="onSurfaceVariant" isCentered maxFontSizeMultiplier={1.3}>
          {placeholder.text}
        </AppText>
      )}
      {placeholder?.action && !isReconnecting && <PillButton {...placeholder.action} variant="outlined" isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: MIN_TOUCH_SIZE + spacing.md,
  },
  belowToggles: { paddingTop: 2 * MIN_TOUCH_SIZE + spacing.sm },
});
