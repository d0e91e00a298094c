import type { GameOrigin } from '@charmade/contract/games';

import type { ServiceContext } from './context';
import type { Transaction } from '../repositories/database';

export interface NewGame {
  /** The first player acts first. */
  playerIds: [string, string];
  origin: GameOrigin;
  conversationId: string | null;
}

/** Creates a game in `waiting` and returns its id. Lock both users first. Throws a 409 when either is busy. */
export async function createGame(_context: ServiceContext, _db: Transaction, _game: NewGame): Promise<string> {
  throw new Error('createGame is not implemented');
}
