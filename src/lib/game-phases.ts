import type { GamePhase } from '@charmade/contract/games';

export function isGameOver(phase: GamePhase): boolean {
  return phase === 'finished' || phase === 'abandoned';
}

/** True once the rounds are complete and the video has ended. */
export function isFinalPhase(phase: GamePhase): boolean {
  return phase === 'deciding' || phase === 'finished';
}
