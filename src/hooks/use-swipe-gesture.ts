import type { LikeKind } from '@charmade/contract/likes';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, type SharedValue, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { resolveSwipe } from '@/lib/swipe-gesture';

export const CARD_EXIT_DURATION_MS = 300;

const EXIT_TIMING = { duration: CARD_EXIT_DURATION_MS, easing: Easing.linear };
const RETURN_SPRING = { duration: 350, dampingRatio: 0.75 };
// In screen widths, with room for the rotated card's corners.
const EXIT_OFFSETS: Record<LikeKind, number> = { like: 1.5, pass: -1.5 };

export interface SwipeOptions {
  /** Only the top card follows the finger. */
  isTop: boolean;
  /** The side from which the card enters when it mounts. */
  entryKind?: LikeKind;
  /** The side to which the card leaves. */
  exitKind?: LikeKind;
  /** Returns false to send the card back to the centre. */
  onSwipe: (kind: LikeKind) => boolean;
}

function animateExit(offsetX: SharedValue<number>, kind: LikeKind, screenWidth: number): void {
  'worklet';
  offsetX.set(withTiming(EXIT_OFFSETS[kind] * screenWidth, EXIT_TIMING));
}

function animateReturn(offsetX: SharedValue<number>, offsetY: SharedValue<number>): void {
  'worklet';
  offsetX.set(withSpring(0, RETURN_SPRING));
  offsetY.set(withSpring(0, RETURN_SPRING));
}

/** Moves a card with the finger on the UI thread, and animates its entry and exit. */
export function useSwipeGesture({ isTop, entryKind, exitKind, onSwipe }: SwipeOptions): {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
} {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(entryKind ? EXIT_OFFSETS[entryKind] * width : 0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (exitKind) animateExit(offsetX, exitKind, width);
    else animateReturn(offsetX, offsetY);
  }, [exitKind, offsetX, offsetY, width]);

  function handleSwipe(kind: LikeKind): void {
    if (!onSwipe(kind)) animateReturn(offsetX, offsetY);
  }

  const gesture = Gesture.Pan()
    .enabled(isTop)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      const kind = isCompleted ? resolveSwipe(translationX, velocityX, width) : null;
      if (!kind) return animateReturn(offsetX, offsetY);
      animateExit(offsetX, kind, width);
      scheduleOnRN(handleSwipe, kind);
    });

  return { gesture, offsetX, offsetY };
}
