import type { GameState } from './game-state';
import type { PairIndex } from './pairs';

/**
 * Returns the end of the queue to which a player returns after a date: the front when the partner kept
 * it from starting, and null for a player who left it or never joined it.
 */
export function getQueueReturn(state: GameState, playerIndex: PairIndex): 'front' | 'back' | null {
  const { abandonment, hasJoined, startedAtMs } = state;
  if (!abandonment) return 'back';
  if (abandonment.leaverIndex === playerIndex) return null;
  if (abandonment.reason === 'not_joined' && !hasJoined[playerIndex]) return null;
  return startedAtMs === null ? 'front' : 'back';
}
