import { getUnixTime } from 'date-fns';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from './api-error';

const COUNTER_LIFETIME_SECONDS = 10;

export interface PerSecondLimit {
  /** Counts one use by `userId`, and throws a 429 when that passes the limit. */
  consume(userId: string, now: Date): Promise<void>;
}

/** A limit kept in this process's memory. `message` names the limit for the member. */
export function createPerSecondLimit(maxCount: number, message: string): PerSecondLimit {
  const limiter = new RateLimiterMemory({ points: maxCount, duration: COUNTER_LIFETIME_SECONDS });
  return {
    async consume(userId, now) {
      // The second is part of the key, so the window follows the injected clock.
      await limiter.consume(`${userId}:${getUnixTime(now)}`).catch(() => {
        throw new ApiError(429, 'rate_limited', message);
      });
    },
  };
}
