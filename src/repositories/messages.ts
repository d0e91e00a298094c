import { type Message, messagePageSchema, type NewMessage } from '@charmade/contract/messages';
import type { Page } from '@charmade/contract/pages';

import type { ApiClient } from '@/repositories/api-client';
import type { SocketClient } from '@/repositories/socket-client';

export function listMessages(
  api: ApiClient,
  conversationId: string,
  cursor: string | null,
  signal: AbortSignal,
): Promise<Page<Message>> {
  return api.sendRequest('GET', `/conversations/${conversationId}/messages`, messagePageSchema, {
    params: { cursor },
    signal,
  });
}

export async function sendMessage(socket: SocketClient, message: NewMessage): Promise<void> {
  await socket.sendEvent('message:send', message);
}

export async function announceTyping(socket: SocketClient, conversationId: string): Promise<void> {
  await socket.sendEvent('message:typing', { conversationId });
}
