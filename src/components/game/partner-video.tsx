import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/use-app-services';
import { useCall } from '@/hooks/use-call';
import { radii } from '@/theme/tokens';

/** Renders nothing while no picture arrives. `PartnerStatus` then says why. */
export default function PartnerVideo({ displayName }: { displayName: string }): ReactNode {
  const { VideoView } = useAppServices().video;
  const stream = useStore(useCall().room.store, (state) =>
    state.isPartnerCameraEnabled && state.connectionStatus === 'connected' ? state.remoteStream : null,
  );

  if (!stream) return null;
  return (
    <View accessible role="img" aria-label={`${displayName}'s video`} style={styles.video}>
      <VideoView stream={stream} isLocal={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative bottom fills the gaps beside the rounded corners of the panel below.
  video: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radii.card },
});
