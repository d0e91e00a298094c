import { useLiveScreenStore } from '@/stores/live-screen';

/** Drops a link that arrives during a game or a Hello, because its screen would cover that one. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return useLiveScreenStore.getState().status === 'running' ? null : path;
}
