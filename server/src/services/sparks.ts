import type { LikeKind, LikeReply } from '@charmade/contract/likes';
import type { SparkPage } from '@charmade/contract/sparks';
import { z } from 'zod';

import { createProfileNotFoundError } from './candidates';
import type { ServiceContext } from './context';
import { sendLike } from './likes';
import { createPage, decodeCursor } from '../lib/cursors';
import { createPhotoUrl } from '../lib/photo-urls';
import { findSparkSenderId, getSparkList } from '../repositories/sparks';

const SPARK_PAGE_SIZE = 20;

const sortKeySchema = z.int();

export async function listSparks(
  context: ServiceContext,
  viewerId: string,
  cursor: string | undefined,
): Promise<SparkPage> {
  const now = context.clock.now();
  const { hasGold, totalCount, rows } = await getSparkList(context.pool, viewerId, now, {
    limit: SPARK_PAGE_SIZE + 1,
    beforeSequenceNumber: decodeCursor(sortKeySchema, cursor) ?? Number.MAX_SAFE_INTEGER,
  });
  const page = createPage(rows, SPARK_PAGE_SIZE, (row) => row.sequenceNumber);
  const items = page.items.map((row) => ({
    id: row.id,
    age: row.age,
    thumbnailUrl: row.photoId && createPhotoUrl(context.config, viewerId, row.photoId, 'thumbnail', now),
    sender: hasGold ? { id: row.senderId, displayName: row.displayName } : null,
  }));
  return { items, nextCursor: page.nextCursor, totalCount };
}

export async function answerSpark(
  context: ServiceContext,
  viewerId: string,
  sparkId: string,
  kind: LikeKind,
): Promise<LikeReply> {
  const senderId = await findSparkSenderId(context.pool, viewerId, sparkId);
  if (!senderId) throw createProfileNotFoundError();
  return sendLike(context, viewerId, senderId, kind);
}
