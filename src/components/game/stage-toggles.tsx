import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import DeviceToggle from '@/components/game/device-toggle';
import OverlayChip from '@/components/game/overlay-chip';
import { useIsDeviceEnabled } from '@/hooks/use-call';
import { spacing } from '@/theme/tokens';

/** The camera and microphone toggles in the video's corner. */
export default function StageToggles({ shouldInviteToTalk }: { shouldInviteToTalk: boolean }): ReactNode {
  const isMicEnabled = useIsDeviceEnabled('mic');
  return (
    <View style={styles.toggles}>
      <DeviceToggle device="camera" isOverVideo />
      <View style={styles.row}>
        <DeviceToggle device="mic" isOverVideo />
        {shouldInviteToTalk && !isMicEnabled && <OverlayChip text="Unmute to say hi" tone="accent" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { position: 'absolute', top: 0, left: 0, gap: spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, pointerEvents: 'box-none' },
});
