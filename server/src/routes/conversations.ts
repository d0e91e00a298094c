import {
  conversationDetailSchema,
  conversationPageSchema,
  readPositionSchema,
  unreadCountSchema,
} from '@charmade/contract/conversations';
import { messagePageSchema } from '@charmade/contract/messages';
import { pageQuerySchema } from '@charmade/contract/pages';
import { emptyReplySchema, idParamsSchema } from '@charmade/contract/primitives';

import type { RoutePlugin } from './route-plugin';
import {
  getConversation,
  getUnreadCount,
  listConversations,
  markConversationRead,
} from '../services/conversation-reads';
import { consentToConversation } from '../services/conversations';
import { listMessages } from '../services/messages';

export const conversationRoutes: RoutePlugin = async (app, { context }) => {
  app.get(
    '/conversations',
    {
      schema: {
        summary: "Lists the user's conversations, most recent first.",
        querystring: pageQuerySchema,
        response: { 200: conversationPageSchema },
      },
    },
    (request) => listConversations(context, request.userId, request.query.cursor),
  );

  app.get(
    '/conversations/unread-count',
    {
      schema: {
        summary: "Counts the unread messages in all of the user's conversations.",
        response: { 200: unreadCountSchema },
      },
    },
    (request) => getUnreadCount(context, request.userId),
  );

  app.get(
    '/conversations/:id',
    {
      schema: {
        summary: 'Returns one conversation, without a name, photo or message once it has ended.',
        params: idParamsSchema,
        response: { 200: conversationDetailSchema },
      },
    },
    (request) => getConversation(context, request.userId, request.params.id),
  );

  app.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: "Lists a conversation's messages, newest first.",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: messagePageSchema },
      },
    },
    (request) => listMessages(context, request.userId, request.params.id, request.query.cursor),
  );

  app.put(
    '/conversations/:id/read-position',
    {
      schema: {
        summary: 'Marks the messages up to `sequence` as read.',
        params: idParamsSchema,
        body: readPositionSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await markConversationRead(context, request.userId, request.params.id, request.body.sequence);
      return {};
    },
  );

  app.put(
    '/conversations/:id/consent',
    {
      schema: {
        summary: 'Says yes to Keep talking in a paused conversation, which reopens once both members have.',
        params: idParamsSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async (request) => {
      await consentToConversation(context, request.userId, request.params.id);
      return {};
    },
  );
};
