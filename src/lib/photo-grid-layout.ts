import { clampNumber } from '@/lib/numbers';
import { spacing } from '@/theme/tokens';

export const PHOTO_GRID_GAP = spacing.sm;
const COLUMN_COUNT = 3;
const ROW_COUNT = 2;
const TILE_ASPECT_RATIO = 3 / 4;

export interface TileSize {
  width: number;
  height: number;
}

export interface TilePosition {
  x: number;
  y: number;
}

export function calculateTileSize(gridWidth: number): TileSize {
  const width = Math.floor((gridWidth - PHOTO_GRID_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  return { width, height: Math.round(width / TILE_ASPECT_RATIO) };
}

export function calculateTilePosition(index: number, { width, height }: TileSize): TilePosition {
  return {
    x: (index % COLUMN_COUNT) * (width + PHOTO_GRID_GAP),
    y: Math.floor(index / COLUMN_COUNT) * (height + PHOTO_GRID_GAP),
  };
}

function findNearestCell(offset: number, cellSize: number, cellCount: number): number {
  return clampNumber(Math.round(offset / (cellSize + PHOTO_GRID_GAP)), 0, cellCount - 1);
}

/** Returns the index at which a tile that was dragged to `position` is dropped. */
export function findDropIndex(position: TilePosition, size: TileSize, photoCount: number): number {
  const columnIndex = findNearestCell(position.x, size.width, COLUMN_COUNT);
  const rowIndex = findNearestCell(position.y, size.height, ROW_COUNT);
  return Math.min(rowIndex * COLUMN_COUNT + columnIndex, photoCount - 1);
}
