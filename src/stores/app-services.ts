import type { ErrorReply } from '@charmade/contract/errors';
import type { SessionTokens } from '@charmade/contract/sessions';
import type { QueryClient } from '@tanstack/react-query';

import type { AppDependencies } from '@/adapters/app-dependencies';
import { createTokenStore, type TokenStore } from '@/adapters/token-store';
import { type ApiClient, createApiClient } from '@/repositories/api-client';
import { createSocketClient, type SocketClient } from '@/repositories/socket-client';
import { createCandidateListQuery } from '@/stores/discovery-cache';
import { createQueryClient, restoreQueryCache } from '@/stores/query-cache';
import { useSessionStore } from '@/stores/session';

import { createAccountQuery } from './account-cache';

/** The entry point's dependencies, and the long-lived objects built on them. */
export interface AppServices extends AppDependencies {
  api: ApiClient;
  socket: SocketClient;
  queryClient: QueryClient;
  tokenStore: TokenStore;
  restoreSession(): Promise<void>;
  startSession(tokens: SessionTokens): Promise<void>;
  /** Erases the tokens and every cache on this phone. It does not call the server. */
  endSession(): Promise<void>;
}

export function createAppServices(dependencies: AppDependencies): AppServices {
  const { transport, secureStorage, cacheStorage, clearPhotoCache } = dependencies;
  const queryClient = createQueryClient();
  const tokenStore = createTokenStore(secureStorage);
  const api = createApiClient({
    http: transport.http,
    tokenStore,
    onUnauthorized: endSession,
    onRefusal: applyRefusal,
  });
  const socket = createSocketClient({ socket: transport.socket, tokenStore, api, onRefusal: applyRefusal });

  function clearCaches(): Promise<void> {
    queryClient.clear();
    return cacheStorage.clear();
  }

  function applyRefusal({ code, status }: ErrorReply): void {
    if (code === 'update_required') useSessionStore.setState({ isAppOutdated: true });
    if (status && status !== useSessionStore.getState().blockedStatus) {
      useSessionStore.setState({ blockedStatus: status });
      // Without a cached account, a restart cannot show any screen before the server has answered.
      void clearCaches();
    }
  }

  /** Requests Discover's first page beside the account, so neither waits for the other or for a screen to mount. */
  function prefetchFirstScreen(): void {
    void queryClient.prefetchQuery(createAccountQuery(api));
    void queryClient.prefetchInfiniteQuery(createCandidateListQuery(api));
  }

  async function restoreSession(): Promise<void> {
    // Unreadable tokens lead to Welcome, and an unreadable cache is fetched again.
    await Promise.allSettled([tokenStore.restoreTokens(), restoreQueryCache(queryClient, cacheStorage)]);
    const isSignedIn = tokenStore.getTokens() !== null;
    // The cache is saved with a delay, so it can outlive a sign-out when the app is ended straight after.
    if (!isSignedIn) queryClient.clear();
    else prefetchFirstScreen();
    useSessionStore.setState({ status: isSignedIn ? 'signed_in' : 'signed_out' });
  }

  async function startSession(tokens: SessionTokens): Promise<void> {
    useSessionStore.setState({ blockedStatus: null });
    await clearCaches();
    await tokenStore.saveSignInTokens(tokens);
    await queryClient.prefetchQuery(createAccountQuery(api));
    useSessionStore.setState({ status: 'signed_in' });
  }

  async function endSession(): Promise<void> {
    socket.disconnect();
    useSessionStore.setState({ status: 'signed_out', blockedStatus: null });
    // A photo file that cannot be deleted must not fail the sign-out.
    await Promise.all([tokenStore.clearTokens(), clearCaches(), clearPhotoCache().catch(() => {})]);
  }

  return { ...dependencies, api, socket, queryClient, tokenStore, restoreSession, startSession, endSession };
}
