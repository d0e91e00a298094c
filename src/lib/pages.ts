import type { Page } from '@charmade/contract/pages';

/** Makes an infinite query follow the API's cursors. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: null as string | null,
  getNextPageParam: <LoadedPage extends Page<unknown>>(page: LoadedPage): string | null => page.nextCursor,
};

export function listPageItems<Item>(pages: Page<Item>[] = []): Item[] {
  return pages.flatMap(({ items }) => items);
}
