import { idSchema } from '@charmade/contract/primitives';
import { z } from 'zod';

import type { CacheStorage } from '@/adapters/storage';
import { isTransientError } from '@/lib/request-error';
import type { SocketClient } from '@/repositories/socket-client';

const PENDING_LEAVE_KEY = 'pending-leave';

const leaveSchema = z.union([z.object({ gameId: idSchema }), z.object({ helloId: idSchema })]);
type Leave = z.infer<typeof leaveSchema>;

/** Leaves a game or a Hello. After a transient error it rejects, and `leave` stays stored for `sendPendingLeave`. */
export async function sendLeave(socket: SocketClient, storage: CacheStorage, leave: Leave): Promise<void> {
  // A full disk must not stop the event from being sent.
  await storage.setItem(PENDING_LEAVE_KEY, JSON.stringify(leave)).catch(() => {});
  try {
    await ('gameId' in leave ? socket.sendEvent('game:leave', leave) : socket.sendEvent('hello:leave', leave));
  } catch (error) {
    // Any other refusal means that the game or the Hello has ended already.
    if (isTransientError(error)) throw error;
  }
  await storage.removeItem(PENDING_LEAVE_KEY);
}

/** Repeats the leave that the server has not acknowledged, if there is one. */
export async function sendPendingLeave(socket: SocketClient, storage: CacheStorage): Promise<void> {
  const json = await storage.getItem(PENDING_LEAVE_KEY);
  if (json) await sendLeave(socket, storage, leaveSchema.parse(JSON.parse(json)));
}
