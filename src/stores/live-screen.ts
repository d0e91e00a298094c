import { create } from 'zustand';

/** Whether the open game or Hello screen shows its ending. */
export const useLiveScreenStore = create<{ hasEnded: boolean }>(() => ({ hasEnded: false }));
