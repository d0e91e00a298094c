import type { GoldProductId, PurchaseState } from '@charmade/contract/purchases';
import { tz } from '@date-fns/tz';
import { add, differenceInSeconds, type Duration, max, subSeconds } from 'date-fns';

const PASS_DURATIONS: Record<GoldProductId, Duration> = {
  gold_1_week: { weeks: 1 },
  gold_1_month: { months: 1 },
  gold_3_months: { months: 3 },
};

/** One purchase, and the Gold of its buyer. */
export interface GoldGrant {
  state: PurchaseState;
  grantedSeconds: number;
  goldUntil: Date | null;
}

/** Applies the state on a receipt. A purchase is paid at most once, and a refund is final. */
export function applyReceiptState(
  grant: GoldGrant,
  productId: GoldProductId,
  receiptState: PurchaseState,
  now: Date,
): GoldGrant {
  if (receiptState === 'refunded') {
    const goldUntil = grant.goldUntil && subSeconds(grant.goldUntil, grant.grantedSeconds);
    return { state: 'refunded', grantedSeconds: 0, goldUntil };
  }
  if (receiptState === 'paid' && grant.state === 'pending') {
    const startsAt = max([now, grant.goldUntil ?? now]);
    const goldUntil = new Date(add(startsAt, PASS_DURATIONS[productId], { in: tz('UTC') }));
    return { state: 'paid', grantedSeconds: differenceInSeconds(goldUntil, startsAt), goldUntil };
  }
  return grant;
}

/** Returns null without Gold, and once it has lapsed. */
export function formatGoldUntil(goldUntil: Date | null, now: Date): string | null {
  return goldUntil && goldUntil > now ? goldUntil.toISOString() : null;
}
