import { randomUUID } from 'node:crypto';

import type { Match, MatchSource } from '@charmade/contract/matches';
import type { Page } from '@charmade/contract/pages';

import type { ServiceContext } from './context';
import { createConversation, endConversations } from './conversations';
import { sendNotification } from './notifications';
import { toUserSummary } from './user-summaries';
import { ApiError } from '../lib/api-error';
import type { PairScope } from '../lib/pair-scope';
import type { Pair } from '../lib/pairs';
import type { Transaction } from '../repositories/database';
import { upsertLike, withdrawMutualLikes } from '../repositories/likes';
import {
  deleteUnseenMatch,
  findMatchRow,
  findPairMatch,
  insertMatch,
  insertUnseenMatch,
  listUnseenMatchRows,
  markMatchesEnded,
  type MatchIds,
  type MatchRow,
} from '../repositories/matches';

const MAX_LISTED_UNSEEN_MATCHES = 20;

function toMatch(context: ServiceContext, viewerId: string, row: MatchRow): Match {
  return { ...row, partner: toUserSummary(context, viewerId, row.partner) };
}

function emitMatch(context: ServiceContext, userId: string, match: Match): void {
  context.emitter.emitToUser(userId, 'match:created', match);
  // A mutual like opens the match screen, which needs no banner above it.
  if (match.source === 'swipe') return;
  sendNotification(context, userId, {
    category: 'matches',
    title: "It's a match",
    body: `You and ${match.partner.displayName} can chat now.`,
    conversationId: match.conversationId,
  });
}

async function announceMatch(context: ServiceContext, db: Transaction, userId: string, matchId: string): Promise<void> {
  const row = await findMatchRow(db, userId, matchId);
  if (row) db.afterCommit(() => emitMatch(context, userId, toMatch(context, userId, row)));
}

/**
 * Returns the pair's Match, creating it and its conversation when there is none. Lock both users first.
 * A Match of any source is stored as a like in each direction too, which takes the pair out of discovery and Sparks.
 */
export async function createMatch(
  context: ServiceContext,
  db: Transaction,
  userIds: Pair<string>,
  source: MatchSource,
): Promise<MatchIds> {
  const existingMatch = await findPairMatch(db, userIds);
  if (existingMatch) return existingMatch;

  const now = context.clock.now();
  const [firstUserId, secondUserId] = userIds;
  const id = randomUUID();
  const [, conversationId] = await Promise.all([
    insertMatch(db, id, userIds, source, now),
    createConversation(context, db, id, userIds),
    upsertLike(db, firstUserId, secondUserId, 'like', now),
    upsertLike(db, secondUserId, firstUserId, 'like', now),
    source === 'swipe' && insertUnseenMatch(db, id, userIds),
    ...userIds.map((userId) => announceMatch(context, db, userId, id)),
  ]);
  return { id, conversationId };
}

/** Ends the Matches in `scope`, and their conversations. Their likes become passes, so a new Match needs two new likes. */
export async function endMatches(context: ServiceContext, db: Transaction, scope: PairScope): Promise<void> {
  const endedMatches = await markMatchesEnded(db, scope, context.clock.now());
  if (endedMatches.length === 0) return;

  const matchIds = endedMatches.map(({ id }) => id);
  const partnerIds = endedMatches.map(({ partnerId }) => partnerId);
  await withdrawMutualLikes(db, scope.userId, partnerIds);
  await endConversations(context, db, matchIds);
}

export async function getMatch(context: ServiceContext, viewerId: string, matchId: string): Promise<Match> {
  const row = await findMatchRow(context.pool, viewerId, matchId);
  if (!row) throw new ApiError(404, 'match_not_found', "This match isn't available any more.");
  return toMatch(context, viewerId, row);
}

/** The list needs no cursor: marking a Match as seen makes room for the next. */
export async function listUnseenMatches(context: ServiceContext, viewerId: string): Promise<Page<Match>> {
  const rows = await listUnseenMatchRows(context.pool, viewerId, MAX_LISTED_UNSEEN_MATCHES);
  return { items: rows.map((row) => toMatch(context, viewerId, row)), nextCursor: null };
}

export function markMatchSeen(context: ServiceContext, viewerId: string, matchId: string): Promise<void> {
  return deleteUnseenMatch(context.pool, viewerId, matchId);
}
