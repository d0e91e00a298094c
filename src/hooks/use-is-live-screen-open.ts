import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useLiveScreenStore } from '@/stores/live-screen';

/** True while Pre-call, a game or a Hello is showing. No sheet, banner, match screen or ad may appear then. */
export function useIsLiveScreenOpen(): boolean {
  return /^\/(games|hellos)\//.test(usePathname());
}

/** Publishes the status of the calling game or Hello screen. Once it has ended, invites and links may cover it. */
export function usePublishLiveScreenStatus(hasEnded: boolean): void {
  useEffect(() => {
    useLiveScreenStore.setState({ status: hasEnded ? 'ended' : 'running' });
    return () => useLiveScreenStore.setState({ status: 'closed' });
  }, [hasEnded]);
}
