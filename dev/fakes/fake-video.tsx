import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createVideoRoomStore, type VideoPlatform, type VideoRoom } from '@/adapters/video-room';
import type { RtcStream } from '@/adapters/webrtc/primitives';
import AppIcon from '@/components/ui/app-icon';
import { darkColors } from '@/theme/colors';

const EMPTY_STREAM: RtcStream = { getTracks: () => [] };

/** Connects to nobody and opens no device. The partner always appears with their camera on. */
class FakeVideoRoom implements VideoRoom {
  readonly store = createVideoRoomStore();

  prepare(): void {}

  join(): void {
    this.store.setState({ connectionStatus: 'connected', remoteStream: EMPTY_STREAM, isPartnerCameraEnabled: true });
  }

  setCamera(isEnabled: boolean): void {
    this.store.setState({ localStream: isEnabled ? EMPTY_STREAM : null });
  }

  setMic(): void {}

  setPartnerMuted(): void {}

  reconnect(): void {
    this.join();
  }

  leave(): void {
    this.store.setState(this.store.getInitialState());
  }
}

function PlaceholderTile(): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.tile]}>
      <AppIcon name="drama-masks" color={darkColors.secondary} size={48} />
    </View>
  );
}

/** For Expo Go and the screen tests, which have no WebRTC. */
export const fakeVideo: VideoPlatform = {
  createRoom: () => new FakeVideoRoom(),
  requestPermission: async () => true,
  CameraPreview: PlaceholderTile,
  VideoView: PlaceholderTile,
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: darkColors.secondaryContainer },
});
