import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useLiveScreenStore } from '@/stores/live-screen';

/** True while Pre-call, a game or a Hello is showing. No sheet, banner, match screen or ad may appear then. */
export function useIsLiveScreenOpen(): boolean {
  return /^\/(games|hellos)\//.test(usePathname());
}

/** Lets the Invite sheet appear over the calling game or Hello screen while that shows its ending. */
export function useMarkLiveScreenEnded(hasEnded: boolean): void {
  useEffect(() => {
    if (!hasEnded) return;
    useLiveScreenStore.setState({ hasEnded: true });
    return () => useLiveScreenStore.setState({ hasEnded: false });
  }, [hasEnded]);
}
