import { expect, it } from 'vitest';

import { findDropIndex } from '@/lib/photo-grid-layout';

it.each([
  ['less than half a tile', { x: 50, y: 60 }, 0],
  ['to the second row', { x: 100, y: 130 }, 4],
  ['beyond the top right corner', { x: 900, y: -300 }, 2],
  ['onto an empty slot', { x: 216, y: 141 }, 4],
])('drops the first of five photos, dragged %s, at a valid index', (_description, position, expectedIndex) => {
  expect(findDropIndex(position, { width: 100, height: 133 }, 5)).toBe(expectedIndex);
});
