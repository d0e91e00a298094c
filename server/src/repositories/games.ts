import type { GameOrigin } from '@charmade/contract/games';

import {
  executeStatement,
  type Queryable,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  type Transaction,
} from './database';
import type { UserSummaryRow } from './user-summaries';
import type { GameState } from '../lib/game-state';
import type { PairScope } from '../lib/pair-scope';
import type { Pair } from '../lib/pairs';

/** All that a command and both players' snapshots need. */
export interface GameRow {
  id: string;
  origin: GameOrigin;
  conversationId: string | null;
  state: GameState;
  revision: number;
  players: Pair<UserSummaryRow>;
  oldestHeartbeatAt: Date | null;
}

interface NewGameRow extends Pick<GameRow, 'id' | 'origin' | 'conversationId' | 'state'> {
  playerIds: Pair<string>;
  dueAt: Date | null;
  createdAt: Date;
}

export interface GameGuess {
  roundNumber: number;
  guesserId: string;
  text: string;
  receivedAt: Date;
}

const OLDEST_HEARTBEAT_COLUMN =
  '(SELECT min(last_heartbeat_at) FROM active_participants WHERE game_id = games.id) AS "oldestHeartbeatAt"';

const SELECT_GAMES = `
  SELECT games.id, origin, conversation_id AS "conversationId", state, revision,
         json_build_array(
           json_build_object('id', player_a, 'displayName', profile_a.display_name, 'photoId', profile_a.photo_ids[1]),
           json_build_object('id', player_b, 'displayName', profile_b.display_name, 'photoId', profile_b.photo_ids[1])
         ) AS players,
         ${OLDEST_HEARTBEAT_COLUMN}
  FROM games
  LEFT JOIN profiles AS profile_a ON profile_a.user_id = player_a
  LEFT JOIN profiles AS profile_b ON profile_b.user_id = player_b`;

export async function insertGame(db: Queryable, game: NewGameRow): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO games (id, player_a, player_b, origin, conversation_id, state, due_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [game.id, ...game.playerIds, game.origin, game.conversationId, game.state, game.dueAt, game.createdAt],
  );
}

export function findGame(db: Queryable, gameId: string): Promise<GameRow | null> {
  return queryOptionalRow<GameRow>(db, `${SELECT_GAMES} WHERE games.id = $1`, [gameId]);
}

/** Also returns null when the account of `userId` is not active. */
export function findGameForActiveUser(db: Queryable, gameId: string, userId: string): Promise<GameRow | null> {
  return queryOptionalRow<GameRow>(
    db,
    `${SELECT_GAMES} WHERE games.id = $1 AND EXISTS (SELECT FROM users WHERE id = $2 AND status = 'active')`,
    [gameId, userId],
  );
}

export function lockGame(db: Transaction, gameId: string): Promise<GameRow> {
  return queryOneRow<GameRow>(db, `${SELECT_GAMES} WHERE games.id = $1 FOR NO KEY UPDATE OF games`, [gameId]);
}

export function lockUnfinishedGames(db: Transaction, { userId, partnerId }: PairScope): Promise<GameRow[]> {
  return queryRows<GameRow>(
    db,
    `${SELECT_GAMES}
     WHERE $1 IN (player_a, player_b) AND ($2::uuid IS NULL OR $2 IN (player_a, player_b)) AND due_at IS NOT NULL
     ORDER BY games.id
     FOR NO KEY UPDATE OF games`,
    [userId, partnerId],
  );
}

/** Postpones the returned games to `retryAt`, so other processes skip them, and a failing one cannot stay in front. */
export function claimDueGames(db: Queryable, now: Date, retryAt: Date, limit: number): Promise<GameRow[]> {
  return queryRows<GameRow>(
    db,
    `WITH claimed AS (
       UPDATE games SET due_at = $2
       WHERE id = ANY(ARRAY(
         SELECT id FROM games WHERE due_at <= $1 ORDER BY due_at LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED))
       RETURNING id
     )
     ${SELECT_GAMES} WHERE games.id = ANY(ARRAY(SELECT id FROM claimed))`,
    [now, retryAt, limit],
  );
}

/**
 * Saves `game`, and `guess` as its latest guess, and returns the saved game. Saves nothing and returns null
 * when `game.revision` is stale, or when the guesser's account is not active.
 */
export async function updateGameRow(
  db: Queryable,
  game: GameRow,
  dueAt: Date | null,
  guess: Omit<GameGuess, 'roundNumber'> | null,
): Promise<GameRow | null> {
  const { id, revision, state, conversationId } = game;
  const guessValues = [state.roundNumber, state.guessCount, guess?.text, guess?.receivedAt, guess?.guesserId];
  const savedColumns = await queryOptionalRow<Pick<GameRow, 'revision' | 'oldestHeartbeatAt'>>(
    db,
    `WITH updated AS (
       UPDATE games SET revision = revision + 1, state = $3, conversation_id = $4, due_at = $5
       WHERE id = $1 AND revision = $2 AND NOT EXISTS (SELECT FROM users WHERE id = $10 AND status <> 'active')
       RETURNING revision, ${OLDEST_HEARTBEAT_COLUMN}
     ), inserted AS (
       INSERT INTO game_guesses (game_id, round_number, guess_number, text, received_at)
       SELECT $1, $6, $7, $8, $9 FROM updated WHERE $8::text IS NOT NULL
     )
     SELECT * FROM updated`,
    [id, revision, state, conversationId, dueAt, ...guessValues],
  );
  return savedColumns && { ...game, ...savedColumns };
}

/** Lists every guess of a game, oldest first. */
export function listGameGuesses(db: Queryable, gameId: string): Promise<GameGuess[]> {
  return queryRows<GameGuess>(
    db,
    `SELECT round_number AS "roundNumber", text, received_at AS "receivedAt",
            CASE WHEN round_number % 2 = 1 THEN player_b ELSE player_a END AS "guesserId"
     FROM game_guesses JOIN games ON games.id = game_id
     WHERE game_id = $1
     ORDER BY round_number, guess_number`,
    [gameId],
  );
}

export async function deleteGamesBefore(db: Queryable, cutoff: Date): Promise<void> {
  await executeStatement(db, 'DELETE FROM games WHERE created_at < $1', [cutoff]);
}
