import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme/tokens';

export const COLUMN_COUNT = 2;

const CELL_MARGIN = spacing.md / 2;

/** The geometry that the Browse grid, the Sparks grid and their skeleton share. */
export const tileStyles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - CELL_MARGIN, paddingBottom: CELL_MARGIN },
  cell: { padding: CELL_MARGIN },
  tile: { aspectRatio: 3 / 4, borderRadius: radii.tile, overflow: 'hidden' },
});
