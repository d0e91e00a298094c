import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { MediaDevice } from '@/adapters/video-room';
import DeviceToggle from '@/components/game/device-toggle';
import OverlayChip from '@/components/game/overlay-chip';
import AppText from '@/components/ui/app-text';
import MediaScrim from '@/components/ui/media-scrim';
import UserAvatar from '@/components/ui/user-avatar';
import { useAppServices } from '@/hooks/use-app-services';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useCall, useIsDeviceEnabled } from '@/hooks/use-call';
import { useOwnThumbnailUrl } from '@/hooks/use-own-profile';
import { CONTROL_HEIGHT, radii, spacing } from '@/theme/tokens';

// On a shorter screen the photo would push the rules out of view.
const MIN_WINDOW_HEIGHT_FOR_PHOTO = 660;

function CaptionedToggle({ device, name }: { device: MediaDevice; name: string }): ReactNode {
  const isEnabled = useIsDeviceEnabled(device);
  return (
    <View style={styles.toggle}>
      <DeviceToggle device={device} size={CONTROL_HEIGHT} />
      <AppText variant="bodyMedium" isCentered maxFontSizeMultiplier={1.3} aria-hidden>
        {`${name} ${isEnabled ? 'on' : 'off'}`}
      </AppText>
    </View>
  );
}

/** Pre-call's picture of the member, with the camera and microphone toggles. */
export default function PreviewCard({ caption }: { caption: string }): ReactNode {
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const { CameraPreview, VideoView } = useAppServices().video;
  const { room, deviceStore, handleDeviceLoss } = useCall();
  const isPreviewing = useStore(deviceStore, (state) => state.isPreviewing);
  const localStream = useStore(room.store, (state) => state.localStream);
  const isCameraEnabled = useIsDeviceEnabled('camera');
  const photoUrl = useOwnThumbnailUrl();

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {isCameraEnabled && isPreviewing && <CameraPreview onError={() => handleDeviceLoss('camera')} />}
      {localStream && <VideoView stream={localStream} isLocal />}
      {isCameraEnabled && <MediaScrim edge="bottom" style={styles.scrim} />}
      <OverlayChip text={caption} tone="accent" />
      <View style={styles.placeholder}>
        {!isCameraEnabled && height >= MIN_WINDOW_HEIGHT_FOR_PHOTO && <UserAvatar url={photoUrl} size={104} />}
        {!isCameraEnabled && (
          <AppText color="onSurfaceVariant" isCentered>
            Your camera is off
          </AppText>
        )}
      </View>
      <View style={styles.toggles}>
        <CaptionedToggle device="camera" name="Camera" />
        <CaptionedToggle device="mic" name="Mic" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  scrim: { height: 140 },
  placeholder: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  toggles: { flexDirection: 'row' },
  toggle: { width: 104, alignItems: 'center', gap: spacing.xs },
});
