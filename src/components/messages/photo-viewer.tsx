import type { Photo } from '@charmade/contract/photos';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import RemoteImage from '@/components/ui/remote-image';
import RoundIconButton from '@/components/ui/round-icon-button';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { darkColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

const MAX_ZOOM = 4;

/** Covers its screen with one photo. It is not a modal, so an invite's sheet can still open above it. */
export default function PhotoViewer({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const zoom = useSharedValue(1);
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: zoom.get() }] }));
  const pinchGesture = Gesture.Pinch()
    .onUpdate(({ scale }) => zoom.set(clamp(scale, 1, MAX_ZOOM)))
    .onEnd(() => zoom.set(withSpring(1)));

  useHardwareBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Photo"
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.viewer]}
    >
      {isFocused && <StatusBar style="light" />}
      <GestureDetector gesture={pinchGesture}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <RemoteImage
            source={photo.url}
            placeholder={{ uri: photo.thumbnailUrl }}
            contentFit="contain"
            placeholderContentFit="contain"
            accessibilityLabel="Full-size photo"
            style={styles.fill}
          />
        </Animated.View>
      </GestureDetector>
      <RoundIconButton
        icon="close"
        label="Close photo"
        variant="overlay"
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top + spacing.xs }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: darkColors.background, overflow: 'hidden' },
  fill: { flex: 1 },
  closeButton: { position: 'absolute', start: spacing.sm },
});
