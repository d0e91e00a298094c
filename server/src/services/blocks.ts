import type { Block } from '@charmade/contract/blocks';
import type { Page } from '@charmade/contract/pages';
import { idSchema, timestampSchema } from '@charmade/contract/primitives';
import { z } from 'zod';

import type { ServiceContext } from './context';
import { endSharedActivity } from './shared-activity';
import { createUserNotFoundError } from '../lib/access';
import { ApiError } from '../lib/api-error';
import { createPage, decodeCursor } from '../lib/cursors';
import { deleteBlock, insertUnmatch, listBlockRows, upsertBlock } from '../repositories/blocks';
import { lockConversationAccess } from '../repositories/conversations';
import { runInTransaction } from '../repositories/database';
import { lockUsers } from '../repositories/users';

const PAGE_SIZE = 50;
const HIDDEN_USER_NAME = 'Hidden member';

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

/** Succeeds alike when the other user has blocked, unmatched or been banned, so the reply reveals none of those. */
export async function blockUser(context: ServiceContext, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new ApiError(400, 'invalid_input', "You can't block yourself.");
  await runInTransaction(context.pool, async (db) => {
    await lockUsers(db, [blockerId, blockedId]);
    const isBlocked = await upsertBlock(db, blockerId, blockedId, context.clock.now());
    if (!isBlocked) throw createUserNotFoundError();
    await endSharedActivity(context, db, { userId: blockerId, partnerId: blockedId }, { keepsMatches: false });
  });
}

export async function unblockUser(context: ServiceContext, blockerId: string, blockedId: string): Promise<void> {
  await deleteBlock(context.pool, blockerId, blockedId);
}

export async function listBlocks(context: ServiceContext, blockerId: string, cursor?: string): Promise<Page<Block>> {
  const rows = await listBlockRows(context.pool, blockerId, decodeCursor(sortKeySchema, cursor), PAGE_SIZE + 1);
  const blocks = rows.map((row) => ({
    userId: row.userId,
    displayName: row.displayName ?? HIDDEN_USER_NAME,
    blockedAt: row.blockedAt.toISOString(),
  }));
  return createPage(blocks, PAGE_SIZE, (block) => [block.blockedAt, block.userId]);
}

export async function unmatchPartner(context: ServiceContext, userId: string, conversationId: string): Promise<void> {
  await runInTransaction(context.pool, async (db) => {
    const conversation = await lockConversationAccess(db, userId, conversationId);
    if (!conversation) throw new ApiError(404, 'not_found', "We couldn't find that chat.");
    const isUnmatched = await insertUnmatch(db, conversationId, context.clock.now());
    if (!isUnmatched) return;
    await endSharedActivity(context, db, { userId, partnerId: conversation.partnerId }, { keepsMatches: false });
  });
}
