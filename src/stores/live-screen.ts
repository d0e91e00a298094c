import { create } from 'zustand';

/** The state of the game or Hello screen. It is `ended` while that screen shows its ending. */
export const useLiveScreenStore = create<{ status: 'closed' | 'running' | 'ended' }>(() => ({ status: 'closed' }));
