import { z } from 'zod';

import { idSchema } from './primitives';

const systemEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('game_score'), score: z.int(), maxScore: z.int() }),
  z.object({ type: z.literal('missed_invite'), inviteKind: z.enum(['game', 'hello']), inviterId: idSchema }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;

export const messageClientEvents = {};

export const messageServerEvents = {};
