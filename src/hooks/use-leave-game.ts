import type { GameSnapshot } from '@charmade/contract/games';
import { useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { sendLeave } from '@/repositories/leaves';

/** Leaving takes effect on this phone at once, offline too. The server is told as soon as it can be reached. */
export function useLeaveGame({ gameId, phase }: GameSnapshot): { hasLeft: boolean; leaveGame: () => void } {
  const { socket, cacheStorage } = useAppServices();
  const [hasLeft, setHasLeft] = useState(false);

  function leaveGame(): void {
    // Ending a Rush date's talk leads to the choice, which arrives as the next snapshot.
    if (phase !== 'talking') setHasLeft(true);
    sendLeave(socket, cacheStorage, { gameId }).catch(() => setHasLeft(true));
  }

  return { hasLeft, leaveGame };
}
