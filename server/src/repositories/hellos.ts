import {
  executeStatement,
  type Queryable,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  type Transaction,
} from './database';
import { buildUserSummaryColumn, type UserSummaryRow } from './user-summaries';
import { buildUserLock } from './users';
import type { Hello } from '../lib/hellos';
import type { PairScope } from '../lib/pair-scope';
import type { Pair } from '../lib/pairs';

export interface HelloRow extends Hello {
  users: Pair<UserSummaryRow>;
  /** For each user, whether they may see the other. */
  canSeePartner: Pair<boolean>;
}

const HELLO_COLUMNS = `id, ARRAY[user_a, user_b] AS "userIds", state, state_ends_at AS "stateEndsAt",
  has_ended_early AS "hasEndedEarly", ARRAY[choice_a, choice_b] AS choices,
  conversation_id AS "conversationId", game_id AS "gameId",
  json_build_array(${buildUserSummaryColumn('user_a')}, ${buildUserSummaryColumn('user_b')}) AS users,
  ARRAY[EXISTS (SELECT FROM list_visible_users(user_a) AS visible WHERE visible.id = user_b),
        EXISTS (SELECT FROM list_visible_users(user_b) AS visible WHERE visible.id = user_a)] AS "canSeePartner"`;

export function insertHello(
  db: Queryable,
  userIds: Pair<string>,
  conversationId: string | null,
  startedAt: Date,
  endsAt: Date,
): Promise<HelloRow> {
  return queryOneRow<HelloRow>(
    db,
    `INSERT INTO hellos (user_a, user_b, conversation_id, started_at, state_ends_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING ${HELLO_COLUMNS}`,
    [...userIds, conversationId, startedAt, endsAt],
  );
}

export function findHelloRow(db: Queryable, helloId: string): Promise<HelloRow | null> {
  return queryOptionalRow<HelloRow>(db, `SELECT ${HELLO_COLUMNS} FROM hellos WHERE id = $1`, [helloId]);
}

/** Takes the locks of `lockUsers` on both users of a Hello that `userId` is in. */
export async function lockHelloUsers(db: Transaction, helloId: string, userId: string): Promise<void> {
  const idArray = 'SELECT ARRAY[user_a, user_b] FROM hellos WHERE id = $1 AND $2 IN (user_a, user_b)';
  await executeStatement(db, buildUserLock(idArray), [helloId, userId]);
}

export function lockHelloRow(db: Transaction, helloId: string): Promise<HelloRow | null> {
  return queryOptionalRow<HelloRow>(db, `SELECT ${HELLO_COLUMNS} FROM hellos WHERE id = $1 FOR NO KEY UPDATE`, [
    helloId,
  ]);
}

export function lockUnfinishedHellos(db: Transaction, scope: PairScope): Promise<HelloRow[]> {
  return queryRows<HelloRow>(
    db,
    `SELECT ${HELLO_COLUMNS}
     FROM hellos
     WHERE $1 IN (user_a, user_b) AND ($2::uuid IS NULL OR $2 IN (user_a, user_b)) AND state_ends_at IS NOT NULL
     ORDER BY id
     FOR NO KEY UPDATE`,
    [scope.userId, scope.partnerId],
  );
}

/** Returns the id of the Hello that `gameId` replaced, if any. */
export async function findReplacedHelloId(db: Queryable, gameId: string): Promise<string | null> {
  const row = await queryOptionalRow<{ id: string }>(db, 'SELECT id FROM hellos WHERE game_id = $1', [gameId]);
  return row?.id ?? null;
}

export function listDueHellos(db: Queryable, now: Date): Promise<{ id: string; userId: string }[]> {
  return queryRows(db, 'SELECT id, user_a AS "userId" FROM hellos WHERE state_ends_at <= $1 ORDER BY state_ends_at', [
    now,
  ]);
}

export async function updateHello(db: Queryable, hello: Hello): Promise<void> {
  const { id, state, stateEndsAt, hasEndedEarly, choices, conversationId, gameId } = hello;
  await executeStatement(
    db,
    `UPDATE hellos
     SET state = $2, state_ends_at = $3, has_ended_early = $4, choice_a = $5, choice_b = $6,
         conversation_id = $7, game_id = $8
     WHERE id = $1`,
    [id, state, stateEndsAt, hasEndedEarly, ...choices, conversationId, gameId],
  );
}

/** Also deletes their messages, except those that moved to a conversation. */
export async function deleteHellosStartedBefore(db: Queryable, cutoff: Date): Promise<void> {
  await executeStatement(
    db,
    `WITH deleted_hellos AS (DELETE FROM hellos WHERE started_at < $1 AND state_ends_at IS NULL RETURNING id)
     DELETE FROM messages WHERE hello_id = ANY (ARRAY(SELECT id FROM deleted_hellos)) AND conversation_id IS NULL`,
    [cutoff],
  );
}
