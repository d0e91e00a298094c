import type { GameSnapshot } from '@charmade/contract/games';
import { useState } from 'react';

import { useGameCommand } from '@/hooks/use-game';
import { useOnSocketConnect } from '@/hooks/use-socket';

/** Leaving takes effect on this phone at once, offline too. The server is told as soon as it can be reached. */
export function useLeaveGame({ gameId, phase }: GameSnapshot): { hasLeft: boolean; leaveGame: () => void } {
  const { mutate: sendLeave, isError } = useGameCommand('game:leave');
  const [hasLeft, setHasLeft] = useState(false);

  useOnSocketConnect(() => isError && sendLeave({ gameId }));

  function leaveGame(): void {
    // Ending a Rush date's talk leads to the choice, which arrives as the next snapshot.
    if (phase !== 'talking') setHasLeft(true);
    sendLeave({ gameId }, { onError: () => setHasLeft(true) });
  }

  return { hasLeft, leaveGame };
}
