import type { GameSnapshot } from '@charmade/contract/games';

import type { ServiceContext } from './context';
import { toGameSnapshot } from './game-snapshots';
import { getDueTime, updateCachedGame, updateGame } from './game-updates';
import { createGameNotFoundError, type GameAction } from '../lib/game-commands';
import { getStage } from '../lib/game-state';
import { PAIR_INDEXES, type PairIndex } from '../lib/pairs';
import { findGameForActiveUser, type GameRow } from '../repositories/games';
import { canSeeEachOther } from '../repositories/visibility';

const HIDDEN_PARTNER_NAME = 'Your partner';

interface OwnGame {
  game: GameRow;
  playerIndex: PairIndex;
}

function toOwnGame(game: GameRow | null | undefined, userId: string): OwnGame | null {
  const playerIndex = PAIR_INDEXES.find((index) => game?.players[index].id === userId);
  return game && playerIndex !== undefined ? { game, playerIndex } : null;
}

async function getOwnGame(context: ServiceContext, userId: string, gameId: string): Promise<OwnGame> {
  const ownGame = toOwnGame(await findGameForActiveUser(context.pool, gameId, userId), userId);
  if (!ownGame) throw createGameNotFoundError();
  return ownGame;
}

export async function performGameAction(
  context: ServiceContext,
  { userId, receivedAt }: { userId: string; receivedAt: Date },
  gameId: string,
  action: GameAction,
): Promise<void> {
  // A round's guesses come from one player, so this process has usually saved the latest revision.
  const cached = action.type === 'guess' && toOwnGame(context.gameCache.get(gameId), userId);
  if (cached) {
    const command = { ...action, playerIndex: cached.playerIndex };
    if (await updateCachedGame(context, cached.game, { command, time: receivedAt })) return;
  }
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
