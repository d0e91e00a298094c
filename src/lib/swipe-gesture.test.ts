import { expect, it } from 'vitest';

import { resolveSwipe } from './swipe-gesture';

it.each([
  ['a long drag to the right', 120, 0, 'like'],
  ['a long drag to the left', -120, 0, 'pass'],
  ['a short drag', 119, 0, null],
  ['a short fling to the right', 50, 900, 'like'],
  ['a short fling to the left', -50, -900, 'pass'],
  ['a fast movement of a few points', 20, 2_000, null],
  ['a long drag flung back to the centre', 200, -900, null],
])('resolves %s on a 400 pt screen', (_description, offsetX, velocityX, expectedKind) => {
  expect(resolveSwipe(offsetX, velocityX, 400)).toBe(expectedKind);
});
