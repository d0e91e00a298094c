import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from './api-error';

const MAX_EVENT_COUNT = 1_000;
const WINDOW_SECONDS = 5;
const BLOCK_SECONDS = 30;

export interface FloodLimit {
  /** Counts one handshake or event of `userId`, and throws a 429 while that user is blocked. */
  consume(userId: string): Promise<void>;
}

/** A refusal costs CPU time too, so this limit counts everything that a user sends to this process. */
export function createFloodLimit(): FloodLimit {
  const limiter = new RateLimiterMemory({
    points: MAX_EVENT_COUNT,
    duration: WINDOW_SECONDS,
    blockDuration: BLOCK_SECONDS,
  });
  return {
    async consume(userId) {
      await limiter.consume(userId).catch(() => {
        throw new ApiError(
          429,
          'rate_limited',
          `That's too many actions at once. Try again in ${BLOCK_SECONDS} seconds.`,
        );
      });
    },
  };
}
