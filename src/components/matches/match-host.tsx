import { usePathname, useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useIsLiveScreenOpen } from '@/hooks/use-is-live-screen-open';
import { useUnseenMatch } from '@/hooks/use-matches';
import { useSheetStore } from '@/stores/sheets';

/** Opens the match screen for each mutual like in turn, but never over a game, a Hello or a sheet. */
export default function MatchHost(): null {
  const router = useRouter();
  const pathname = usePathname();
  const { matchId, markSeen } = useUnseenMatch();
  const isLiveScreenOpen = useIsLiveScreenOpen();
  const isSheetOpen = useSheetStore(({ sheetIds }) => sheetIds.length > 0);
  const canOpen = !isLiveScreenOpen && !isSheetOpen && !pathname.startsWith('/matches/');
  // The pathname changes a render or more after a push. Until then, no other Match may open.
  const isNavigating = useRef(false);

  useEffect(() => {
    isNavigating.current = false;
  }, [pathname]);

  useEffect(() => {
    if (!matchId || !canOpen || isNavigating.current) return;
    isNavigating.current = true;
    router.push(`/matches/${matchId}`);
    markSeen(matchId);
  }, [matchId, canOpen, markSeen, router]);

  return null;
}
