import { FREE_LIKES_PER_DAY, type LikeAllowance } from '@charmade/contract/likes';
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

export interface LikeUsage {
  timeZone: string;
  hasGold: boolean;
  /** The free likes sent since the last midnight. */
  likeCount: number;
}

export function calculateLikeAllowance({ timeZone, hasGold, likeCount }: LikeUsage, now: Date): LikeAllowance {
  const nextMidnight = startOfDay(addDays(startOfDay(new TZDate(now, timeZone)), 1));
  return {
    remainingCount: hasGold ? null : FREE_LIKES_PER_DAY - likeCount,
    resetsAt: new Date(nextMidnight.getTime()).toISOString(),
    serverTime: now.toISOString(),
  };
}
