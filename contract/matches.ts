import { z } from 'zod';

import { createPageSchema } from './pages';
import { idSchema } from './primitives';
import { userSummarySchema } from './user-summaries';

const matchSourceSchema = z.enum(['swipe', 'hello', 'game', 'rush']);
export type MatchSource = z.infer<typeof matchSourceSchema>;

export const matchSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  source: matchSourceSchema,
  partner: userSummarySchema,
});
export type Match = z.infer<typeof matchSchema>;

export const matchPageSchema = createPageSchema(matchSchema);

export const matchServerEvents = { 'match:created': matchSchema, 'sparks:changed': z.object({}) };
