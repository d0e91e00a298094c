import { createHmac } from 'node:crypto';

import type { IceConfiguration } from '@charmade/contract/video';
import { getUnixTime } from 'date-fns';

import type { TurnConfig } from './config';

// Outlasts the longest call: two minutes on Pre-call, then a Rush date of ten.
const CREDENTIAL_LIFETIME_SECONDS = 15 * 60;

/** With TURN, media is relay-only, so neither player learns the other's IP address. Without it, media is direct. */
export function createIceConfiguration(turn: TurnConfig | null, userId: string, now: Date): IceConfiguration {
  if (!turn) return { iceServers: [], iceTransportPolicy: 'all' };
  // The format that coturn verifies under `use-auth-secret`. It applies `user-quota` to the part after the colon.
  const username = `${getUnixTime(now) + CREDENTIAL_LIFETIME_SECONDS}:${userId}`;
  const credential = createHmac('sha1', turn.secret).update(username).digest('base64');
  return { iceServers: [{ urls: turn.urls, username, credential }], iceTransportPolicy: 'relay' };
}
