import type { ServerTransport } from '@/adapters/server-transport';
import { createTokenStore } from '@/adapters/token-store';
import { createApiClient } from '@/repositories/api-client';
import { createSocketClient, type SocketClient } from '@/repositories/socket-client';

import { MemoryStorage } from './fakes/memory-storage';

/** Builds the app's own socket client, signed in and not yet connected, without the rest of the app. */
export async function createAppSocket(transport: ServerTransport, accessToken: string): Promise<SocketClient> {
  const tokenStore = createTokenStore(new MemoryStorage());
  await tokenStore.saveSignInTokens({ accessToken, refreshToken: '' });
  const api = createApiClient({ http: transport.http, tokenStore, onUnauthorized() {}, onRefusal() {} });
  return createSocketClient({ socket: transport.socket, tokenStore, api, onRefusal() {} });
}
