import { z } from 'zod';

import { emptyReplySchema, idSchema, timestampSchema } from './primitives';
import { choiceSchema, decisionSchema } from './private-choices';
import { createTextSchema } from './text';
import { userSummarySchema } from './user-summaries';

export const GAME_ROUND_COUNT = 4;
export const READY_SECONDS = 15;
export const ACTING_SECONDS = 60;
export const RESULT_SECONDS = 8;
export const MAX_ROUND_POINTS = 20;
export const MAX_GUESS_LENGTH = 100;
export const HEARTBEAT_INTERVAL_MS = 2_000;

export function getMaxScore(roundCount: number): number {
  return roundCount * MAX_ROUND_POINTS;
}

const gameOriginSchema = z.enum(['match', 'chat', 'hello', 'rush']);
export type GameOrigin = z.infer<typeof gameOriginSchema>;

/** `talking` is the free talk on video that follows the rounds of a Rush date. */
const gamePhaseSchema = z.enum([
  'waiting',
  'ready',
  'acting',
  'result',
  'talking',
  'deciding',
  'finished',
  'abandoned',
]);
export type GamePhase = z.infer<typeof gamePhaseSchema>;

const roleSchema = z.enum(['actor', 'guesser']);

const roundResultSchema = z.object({
  roundNumber: z.int(),
  /** The viewer's role in that round. */
  role: roleSchema,
  clueText: z.string(),
  outcome: z.enum(['correct', 'timed_out', 'given_up']),
  correctGuess: z.string().nullable(),
  remainingSeconds: z.int(),
  points: z.int(),
});
export type RoundResult = z.infer<typeof roundResultSchema>;

export const gameSnapshotSchema = z.object({
  gameId: idSchema,
  /** Increases with each change that this viewer can see. */
  version: z.int(),
  origin: gameOriginSchema,
  phase: gamePhaseSchema,
  phaseEndsAt: timestampSchema.nullable(),
  serverTime: timestampSchema,
  roomName: z.string(),
  partner: userSummarySchema,
  hasJoined: z.boolean(),
  hasPartnerJoined: z.boolean(),
  /** 1 while `waiting`, so that `role` tells who acts first. */
  roundNumber: z.int(),
  roundCount: z.int(),
  role: roleSchema,
  /** Null for the guesser until the round ends. */
  clueText: z.string().nullable(),
  clueCategory: z.string().nullable(),
  clueWordCount: z.int().nullable(),
  canSwapClue: z.boolean(),
  /** The latest wrong guesses of this round, oldest first. `guessNumber` counts from 1. */
  recentGuesses: z.array(z.object({ guessNumber: z.int(), text: z.string(), isClose: z.boolean() })),
  /** Whether the viewer has tapped Next on this result card. */
  hasAdvanced: z.boolean(),
  roundResults: z.array(roundResultSchema),
  score: z.int(),
  /** Null before `deciding`, and in an abandoned game. */
  decision: decisionSchema.nullable(),
  /** The pair's conversation, when they have one. */
  conversationId: idSchema.nullable(),
  /** `left` also covers a block, an unmatch and a ban, which must look alike. */
  abandonReason: z.enum(['not_joined', 'disconnected', 'left']).nullable(),
});
export type GameSnapshot = z.infer<typeof gameSnapshotSchema>;

const gamePayloadSchema = z.object({ gameId: idSchema });
const roundPayloadSchema = gamePayloadSchema.extend({ roundNumber: z.int().min(1).max(GAME_ROUND_COUNT) });

export const gameClientEvents = {
  'game:join': { payload: gamePayloadSchema, reply: emptyReplySchema },
  'game:heartbeat': {
    payload: gamePayloadSchema,
    reply: z.object({ version: z.int(), isPartnerConnected: z.boolean() }),
  },
  'game:swap-clue': { payload: roundPayloadSchema, reply: emptyReplySchema },
  'game:start-round': { payload: roundPayloadSchema, reply: emptyReplySchema },
  'game:guess': {
    payload: roundPayloadSchema.extend({ text: createTextSchema('A guess', 1, MAX_GUESS_LENGTH) }),
    reply: emptyReplySchema,
  },
  'game:give-up': { payload: roundPayloadSchema, reply: emptyReplySchema },
  'game:advance-round': { payload: roundPayloadSchema, reply: emptyReplySchema },
  /** Abandons a live game. In `talking` it ends the Rush date, which leads to `deciding`. */
  'game:leave': { payload: gamePayloadSchema, reply: emptyReplySchema },
  'game:submit-choice': { payload: gamePayloadSchema.extend({ choice: choiceSchema }), reply: emptyReplySchema },
};

export const gameServerEvents = { 'game:state': gameSnapshotSchema };
