import { create } from 'zustand';

/** How far the server's clock is ahead of the phone's. */
export const useServerClockStore = create<{ offsetMs: number }>(() => ({ offsetMs: 0 }));

/** Call this at the moment a reply or an event with a `serverTime` arrives. */
export function recordServerTime(serverTime: string): void {
  useServerClockStore.setState({ offsetMs: Date.parse(serverTime) - Date.now() });
}

export function getServerTime(): Date {
  return new Date(Date.now() + useServerClockStore.getState().offsetMs);
}
