import type { GamePhase } from '@charmade/contract/games';

import { createTestGame, type TestGame } from '../test/games';
import { createMatchedPair } from '../test/matches';
import type { TestServer } from '../test/server';
import type { TestUser } from '../test/users';

export interface GameFixture {
  game: TestGame;
  maya: TestUser;
  sam: TestUser;
  conversationId: string;
  /** The game's screen. */
  path: string;
}

/** Plays a game of the matched pair Maya and Sam up to `phase`. Maya acts "Titanic" in round 1. */
export async function createGameInPhase(
  server: TestServer,
  phase: GamePhase,
  roundNumber?: number,
): Promise<GameFixture> {
  const { firstUser: maya, secondUser: sam, conversationId } = await createMatchedPair(server);
  const game = await createTestGame(server, [maya, sam], { conversationId });
  await game.setClue(1, 'Titanic');
  await game.playUntil(phase, roundNumber);
  return { game, maya, sam, conversationId, path: `/games/${game.id}` };
}
