import type { ServiceContext } from './context';
import { updateLockedGame } from './game-updates';
import type { GameCommand } from '../lib/game-commands';
import type { PairScope } from '../lib/pair-scope';
import type { Transaction } from '../repositories/database';
import { lockUnfinishedGames } from '../repositories/games';

/** Abandons every unfinished game in `scope`, as if `scope.userId` had left. */
export async function abandonGames(context: ServiceContext, db: Transaction, scope: PairScope): Promise<void> {
  for (const game of await lockUnfinishedGames(db, scope)) {
    const command: GameCommand = { type: 'abandon', playerIndex: game.players[0].id === scope.userId ? 0 : 1 };
    await updateLockedGame(context, db, game, { command, time: context.clock.now() });
  }
}
