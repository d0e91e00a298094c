import {
  helloAvailabilitySchema,
  type HelloSnapshot,
  helloSnapshotSchema,
  type NewHelloMessage,
} from '@charmade/contract/hellos';
import { type Message, messagePageSchema } from '@charmade/contract/messages';
import type { Choice } from '@charmade/contract/private-choices';

import type { ApiClient } from '@/repositories/api-client';
import type { SocketClient } from '@/repositories/socket-client';

export function getHello(api: ApiClient, helloId: string): Promise<HelloSnapshot> {
  return api.sendRequest('GET', `/hellos/${helloId}`, helloSnapshotSchema);
}

/** Lists every message before `cursor`, oldest first. */
export async function listHelloMessages(api: ApiClient, helloId: string, cursor?: string): Promise<Message[]> {
  const page = await api.sendRequest('GET', `/hellos/${helloId}/messages`, messagePageSchema, { params: { cursor } });
  const earlierMessages = page.nextCursor ? await listHelloMessages(api, helloId, page.nextCursor) : [];
  return [...earlierMessages, ...page.items.reverse()];
}

export async function getHelloAvailability(api: ApiClient, userId: string): Promise<boolean> {
  const { isAvailable } = await api.sendRequest('GET', `/hello-availability/${userId}`, helloAvailabilitySchema);
  return isAvailable;
}

export async function sendHelloMessage(socket: SocketClient, message: NewHelloMessage): Promise<Message> {
  const { sentMessage } = await socket.sendEvent('hello:send-message', message);
  return sentMessage;
}

export async function submitHelloChoice(socket: SocketClient, helloId: string, choice: Choice): Promise<void> {
  await socket.sendEvent('hello:submit-choice', { helloId, choice });
}
