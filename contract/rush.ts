import { z } from 'zod';

import { emptyReplySchema, idSchema, timestampSchema } from './primitives';

export const RUSH_ROUND_COUNT = 2;

const rushSessionSchema = z.object({
  id: idSchema,
  state: z.enum(['scheduled', 'open', 'closed']),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  /** The last time at which a date can be paired and still end within the session. */
  pairingEndsAt: timestampSchema,
  dateSeconds: z.int(),
  /**
   * Null before the user has checked in. It stays `paired` after a date until the app checks in again,
   * so that a new date never covers the last one's ending. Leaving a date, or not joining it, makes it `left`.
   */
  checkInState: z.enum(['waiting', 'paired', 'left']).nullable(),
});
export type RushSession = z.infer<typeof rushSessionSchema>;

/** Every Rush route replies with it. */
export const rushLobbySchema = z.object({
  /** The open and the upcoming sessions, after one that the user attended and that has just closed. */
  sessions: z.array(rushSessionSchema),
  /** The game that the user must finish before being paired. */
  activeGameId: idSchema.nullable(),
  serverTime: timestampSchema,
});
export type RushLobby = z.infer<typeof rushLobbySchema>;

/** `rush:changed` tells the app to read the lobby again. */
export const rushServerEvents = { 'rush:changed': emptyReplySchema };
