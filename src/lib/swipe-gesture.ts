import type { LikeKind } from '@charmade/contract/likes';

/** The fraction of the screen's width past which a released card counts as swiped. */
export const SWIPE_THRESHOLD_RATIO = 0.3;

const FLING_POINTS_PER_SECOND = 800;
const MIN_FLING_DISTANCE = 48;

/** Returns the answer of a drag released at `offsetX` with `velocityX`, or null when the card springs back. */
export function resolveSwipe(offsetX: number, velocityX: number, screenWidth: number): LikeKind | null {
  'worklet';
  const outwardVelocity = velocityX * Math.sign(offsetX);
  if (outwardVelocity <= -FLING_POINTS_PER_SECOND) return null;

  const isFling = outwardVelocity >= FLING_POINTS_PER_SECOND;
  const minDistance = isFling ? MIN_FLING_DISTANCE : screenWidth * SWIPE_THRESHOLD_RATIO;
  if (Math.abs(offsetX) < minDistance) return null;
  return offsetX > 0 ? 'like' : 'pass';
}
