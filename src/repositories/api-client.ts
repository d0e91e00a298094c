import { type ErrorReply, errorReplySchema } from '@charmade/contract/errors';
import { type SessionTokens, sessionTokensSchema } from '@charmade/contract/sessions';
import { AxiosError, type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import type { z } from 'zod';

import type { TokenStore } from '@/adapters/token-store';
import { createConnectionError, hasErrorCode, RequestError } from '@/lib/request-error';

export interface ApiClient {
  /** Sends a request under `/v1` and parses its reply. Rejects with a `RequestError`. */
  sendRequest<Reply>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    replySchema: z.ZodType<Reply>,
    options?: Pick<AxiosRequestConfig, 'data' | 'params' | 'headers' | 'timeout' | 'signal' | 'onUploadProgress'>,
  ): Promise<Reply>;
  /** Replaces `expiredTokens`. Concurrent callers share one refresh. */
  refreshTokens(expiredTokens: SessionTokens): Promise<void>;
}

export function createApiClient({
  http,
  tokenStore,
  onUnauthorized,
  onRefusal,
}: {
  http: AxiosInstance;
  tokenStore: TokenStore;
  /** Called when the server refuses the refresh token. */
  onUnauthorized: () => void;
  /** Called with every error reply, so the caller can react to a blocked account or an outdated app. */
  onRefusal: (reply: ErrorReply) => void;
}): ApiClient {
  let pendingRefresh: Promise<void> | null = null;

  function convertToRequestError(error: unknown): unknown {
    if (!isAxiosError(error)) return error;
    // A reply in any other format comes from a proxy or a captive portal, not from the server.
    const { data: reply } = errorReplySchema.safeParse(error.response?.data);
    if (!reply) return createConnectionError();
    onRefusal(reply);
    return new RequestError(reply.code, reply.message);
  }

  async function sendWithTimeoutRetry(config: AxiosRequestConfig): Promise<unknown> {
    try {
      const response = await http.request(config).catch((error: unknown) => {
        if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) return http.request(config);
        throw error;
      });
      return response.data;
    } catch (error) {
      throw convertToRequestError(error);
    }
  }

  function sendWithCurrentToken(config: AxiosRequestConfig): Promise<unknown> {
    const tokens = tokenStore.getTokens();
    const authorization = tokens ? `Bearer ${tokens.accessToken}` : undefined;
    return sendWithTimeoutRetry({ ...config, headers: { ...config.headers, authorization } });
  }

  async function exchangeRefreshToken(expiredTokens: SessionTokens): Promise<void> {
    // False once the member has signed out, or another has signed in, during the request.
    const isSameSession = (): boolean => tokenStore.getTokens() === expiredTokens;
    try {
      const data = { refreshToken: expiredTokens.refreshToken };
      const reply = await sendWithTimeoutRetry({ method: 'POST', url: '/auth/refresh', data });
      if (isSameSession()) await tokenStore.saveTokens(sessionTokensSchema.parse(reply));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && isSameSession()) onUnauthorized();
      throw error;
    }
  }

  async function refreshTokens(expiredTokens: SessionTokens): Promise<void> {
    if (tokenStore.getTokens() !== expiredTokens) return;
    pendingRefresh ??= exchangeRefreshToken(expiredTokens).finally(() => (pendingRefresh = null));
    await pendingRefresh;
  }

  return {
    refreshTokens,
    async sendRequest(method, path, replySchema, options) {
      const config = { ...options, method, url: path };
      const tokens = tokenStore.getTokens();
      const reply = await sendWithCurrentToken(config).catch(async (error: unknown) => {
        if (!tokens || !hasErrorCode(error, 'unauthorized')) throw error;
        await refreshTokens(tokens);
        return sendWithCurrentToken(config);
      });
      return replySchema.parse(reply);
    },
  };
}
