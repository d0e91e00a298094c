import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useSyncExternalStore } from 'react';

import { getServerTime, useServerClockStore } from '@/stores/server-clock';

const TICK_INTERVAL_MS = 100;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const unsubscribe = useServerClockStore.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Counts down to `deadline` on the server's clock, rounded up. The caller renders once a second. */
export function useRemainingSeconds(deadline: string | null): number {
  return useSyncExternalStore(subscribeToClock, () =>
    deadline ? Math.max(0, differenceInSeconds(deadline, getServerTime(), { roundingMethod: 'ceil' })) : 0,
  );
}
