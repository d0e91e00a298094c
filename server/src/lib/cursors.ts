import type { Page } from '@charmade/contract/pages';
import type { z } from 'zod';

import { ApiError } from './api-error';

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key in `cursor`, or null for the first page. */
export function decodeCursor<SortKey>(sortKeySchema: z.ZodType<SortKey>, cursor: string | undefined): SortKey | null {
  if (!cursor) return null;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'invalid_cursor', 'This list is out of date. Refresh it and try again.');
  }
}

/**
 * Builds a page from rows that were read with `LIMIT pageSize + 1`.
 * The client can read the sort key, so it must hold nothing that the reply withholds.
 */
export function createPage<Row>(rows: Row[], pageSize: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  if (rows.length <= pageSize || !lastRow) return { items, nextCursor: null };
  return { items, nextCursor: encodeCursor(getSortKey(lastRow)) };
}
