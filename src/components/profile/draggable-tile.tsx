import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TilePosition, TileSize } from '@/lib/photo-grid-layout';

export const DRAG_DELAY_MS = 250;
const MOVE_TIMING = { duration: 180 };

/** Slides to `position`. After a long press it follows the finger instead, until it is dropped. */
export default function DraggableTile({
  position,
  size,
  isDragged,
  onDrag,
  onDrop,
  children,
}: {
  position: TilePosition;
  size: TileSize;
  isDragged: boolean;
  onDrag: (position: TilePosition) => void;
  onDrop: (position: TilePosition) => void;
  children: ReactNode;
}): ReactNode {
  const dragPosition = useSharedValue<TilePosition | null>(null);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      dragPosition.set(position);
      scheduleOnRN(onDrag, position);
    })
    .onChange(({ changeX, changeY }) => {
      const { x, y } = dragPosition.get() ?? position;
      const newPosition = { x: x + changeX, y: y + changeY };
      dragPosition.set(newPosition);
      scheduleOnRN(onDrag, newPosition);
    })
    .onEnd(() => {
      scheduleOnRN(onDrop, dragPosition.get() ?? position);
      dragPosition.set(null);
    });

  const motionStyle = useAnimatedStyle(() => {
    const fingerPosition = dragPosition.get();
    return {
      transform: [
        { translateX: fingerPosition?.x ?? withTiming(position.x, MOVE_TIMING) },
        { translateY: fingerPosition?.y ?? withTiming(position.y, MOVE_TIMING) },
        { scale: withTiming(fingerPosition ? 1.08 : 1, MOVE_TIMING) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.tile, size, isDragged && styles.dragged, motionStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, left: 0 },
  dragged: { zIndex: 1 },
});
