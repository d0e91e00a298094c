import { create } from 'zustand';

// A system screen reports its result while it is still sliding away.
const SYSTEM_DISMISSAL_MS = 600;

let systemModalCount = 0;

/** The sheets that are open or waiting, in order. Only the first shows, because iOS cannot present two modals. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function enqueueSheet(sheetId: string): void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
}

export function dequeueSheet(sheetId: string): void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}

/** Keeps sheets waiting while `openModal` shows one of the system's own modals, such as the photo picker. */
export function runSystemModal<Result>(openModal: () => Promise<Result>): Promise<Result> {
  const sheetId = `system-modal-${++systemModalCount}`;
  enqueueSheet(sheetId);
  return openModal().finally(() => setTimeout(() => dequeueSheet(sheetId), SYSTEM_DISMISSAL_MS));
}
