import { create } from 'zustand';

/** The sheets that are open or waiting, in order. Only the first shows, because iOS cannot present two modals. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function enqueueSheet(sheetId: string): void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
}

export function dequeueSheet(sheetId: string): void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}
