import type { z } from 'zod';

import { conversationServerEvents } from './conversations';
import type { ErrorReply } from './errors';
import { gameClientEvents, gameServerEvents } from './games';
import { helloClientEvents, helloServerEvents } from './hellos';
import { inviteServerEvents } from './invites';
import { matchServerEvents } from './matches';
import { messageClientEvents, messageServerEvents } from './messages';
import { notificationServerEvents } from './notifications';
import { emptyReplySchema } from './primitives';
import { rushServerEvents } from './rush';
import { videoClientEvents, videoServerEvents } from './video';

/** Every event that a client may send, with the schemas of its payload and its acknowledgement. */
export const clientEvents = { ...gameClientEvents, ...helloClientEvents, ...messageClientEvents, ...videoClientEvents };

/** Every event that the server sends, with the schema of its payload. */
export const serverEvents = {
  ...conversationServerEvents,
  ...gameServerEvents,
  ...helloServerEvents,
  ...inviteServerEvents,
  ...matchServerEvents,
  ...messageServerEvents,
  ...notificationServerEvents,
  ...rushServerEvents,
  ...videoServerEvents,
  /** Events from other server processes may have been lost, so the client catches up as after a reconnect. */
  'events:lost': emptyReplySchema,
};

export type ClientEventName = keyof typeof clientEvents;
export type ClientEventPayload<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]['payload']>;
export type ClientEventReply<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]['reply']>;

export type ServerEventName = keyof typeof serverEvents;
export type ServerEventPayload<Name extends ServerEventName> = z.output<(typeof serverEvents)[Name]>;

/** A successful acknowledgement also holds the fields of the event's reply. */
export type Acknowledgement = { ok: true } | ({ ok: false } & ErrorReply);
