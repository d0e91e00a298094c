import type { Message } from '@charmade/contract/messages';
import type { Page } from '@charmade/contract/pages';
import { z } from 'zod';

import type { ServiceContext } from './context';
import { createPage, decodeCursor } from '../lib/cursors';
import { toPhoto } from '../lib/photo-urls';
import type { MessageRow } from '../repositories/messages';

const sortKeySchema = z.int32().min(1);

export function toMessage(context: ServiceContext, viewerId: string, row: MessageRow): Message {
  const { id, sequence, senderId, kind, body, photoId, systemEvent, sentAt } = row;
  const photo = photoId ? toPhoto(context.config, viewerId, photoId, context.clock.now()) : null;
  return { id, sequence, senderId, kind, body, photo, systemEvent, sentAt: new Date(sentAt).toISOString() };
}

/** Returns the sequence before which the page starts, or null for the newest page. */
export function decodeMessageCursor(cursor: string | undefined): number | null {
  return decodeCursor(sortKeySchema, cursor);
}

export function createMessagePage(
  context: ServiceContext,
  viewerId: string,
  rows: MessageRow[],
  pageSize: number,
): Page<Message> {
  const messages = rows.map((row) => toMessage(context, viewerId, row));
  return createPage(messages, pageSize, ({ sequence }) => sequence);
}
