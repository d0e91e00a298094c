import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@charmade/contract/sessions';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';

import type { CacheStorage } from '@/adapters/storage';

const PENDING_SIGN_IN_KEY = 'pending-sign-in';

const pendingSignInSchema = z.object({ email: z.string(), expiresAt: z.coerce.date() });

/** Stores the address that a code went to, because the phone may end the app while its owner reads the mail. */
export function savePendingEmail(storage: CacheStorage, email: string, now: Date): Promise<void> {
  const expiresAt = addMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES);
  return storage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify({ email, expiresAt }));
}

/** Returns the stored address while its code is still valid. */
export async function findPendingEmail(storage: CacheStorage, now: Date): Promise<string | null> {
  const json = await storage.getItem(PENDING_SIGN_IN_KEY);
  if (!json) return null;
  const { email, expiresAt } = pendingSignInSchema.parse(JSON.parse(json));
  return expiresAt > now ? email : null;
}

export function deletePendingEmail(storage: CacheStorage): Promise<void> {
  return storage.removeItem(PENDING_SIGN_IN_KEY);
}
