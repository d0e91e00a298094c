import { create } from 'zustand';

// A system screen reports its result while it is still sliding away.
const SYSTEM_DISMISSAL_MS = 600;

let systemModalCount = 0;

interface SheetState {
  /** The sheets that are open or waiting, in order. Only the first shows, because iOS cannot present two modals. */
  sheetIds: string[];
  isSystemModalOpen: boolean;
}

export const useSheetStore = create<SheetState>(() => ({ sheetIds: [], isSystemModalOpen: false }));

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
  useSheetStore.setState({ isSystemModalOpen: true });
  return openModal().finally(() => {
    useSheetStore.setState({ isSystemModalOpen: false });
    setTimeout(() => dequeueSheet(sheetId), SYSTEM_DISMISSAL_MS);
  });
}
