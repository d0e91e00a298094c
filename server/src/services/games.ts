import type { GameSnapshot } from '@charmade/contract/games';

import type { ServiceContext } from './context';
import { toGameSnapshot } from './game-snapshots';
import { getDueTime, updateGame } from './game-updates';
import { ApiError } from '../lib/api-error';
import type { GameAction } from '../lib/game-commands';
import { getStage } from '../lib/game-state';
import { PAIR_INDEXES, type PairIndex } from '../lib/pairs';
import { findGameForActiveUser, type GameRow } from '../repositories/games';
import { canSeeEachOther } from '../repositories/visibility';

const HIDDEN_PARTNER_NAME = 'Your partner';

/** Also the answer for another pair's game, so an id reveals nothing. */
export function createGameNotFoundError(): ApiError {
  return new ApiError(404, 'game_not_found', "We can't find that game.");
}

async function getOwnGame(
  context: ServiceContext,
  userId: string,
  gameId: string,
): Promise<{ game: GameRow; playerIndex: PairIndex }> {
  const game = await findGameForActiveUser(context.pool, gameId, userId);
  const playerIndex = PAIR_INDEXES.find((index) => game?.players[index].id === userId);
  if (!game || playerIndex === undefined) throw createGameNotFoundError();
  return { game, playerIndex };
}

export async function performGameAction(
  context: ServiceContext,
  { userId, receivedAt }: { userId: string; receivedAt: Date },
  gameId: string,
  action: GameAction,
): Promise<void> {
  const { game, playerIndex } = await getOwnGame(context, userId, gameId);
  await updateGame(context, game, { command: { ...action, playerIndex }, time: receivedAt });
}

export async function getGameSnapshot(context: ServiceContext, userId: string, gameId: string): Promise<GameSnapshot> {
  const time = context.clock.now();
  const { game, playerIndex } = await getOwnGame(context, userId, gameId);
  const dueTime = getDueTime(game);
  const currentGame = dueTime && dueTime <= time ? await updateGame(context, game, { command: null, time }) : game;
  const snapshot = toGameSnapshot(context, currentGame, playerIndex);

  // A block or a ban ends the game, so only a game that is over can have a hidden partner.
  const partnerId = snapshot.partner.id;
  if (getStage(snapshot) !== 'over' || (await canSeeEachOther(context.pool, userId, partnerId))) return snapshot;
  const partner = { id: partnerId, displayName: HIDDEN_PARTNER_NAME, thumbnailUrl: null };
  return { ...snapshot, partner, conversationId: null };
}
