import type { GameSnapshot } from '@charmade/contract/games';

import type { ServiceContext } from './context';
import { toUserSummary } from './user-summaries';
import { buildGameView } from '../lib/game-views';
import { getOtherIndex, type Pair, PAIR_INDEXES, type PairIndex } from '../lib/pairs';
import type { GameRow } from '../repositories/games';

export function toGameSnapshot(context: ServiceContext, game: GameRow, viewerIndex: PairIndex): GameSnapshot {
  return {
    gameId: game.id,
    version: game.state.versions[viewerIndex],
    origin: game.origin,
    serverTime: context.clock.now().toISOString(),
    roomName: game.id,
    partner: toUserSummary(context, game.players[viewerIndex].id, game.players[getOtherIndex(viewerIndex)]),
    conversationId: game.conversationId,
    ...buildGameView(game.state, viewerIndex),
  };
}

/** Sends a snapshot to each player whose version differs from `previousVersions`. */
export function emitGameSnapshots(context: ServiceContext, game: GameRow, previousVersions: Pair<number>): void {
  for (const index of PAIR_INDEXES) {
    if (game.state.versions[index] === previousVersions[index]) continue;
    context.emitter.emitToPlayer(game.players[index].id, 'game:state', toGameSnapshot(context, game, index));
  }
}
