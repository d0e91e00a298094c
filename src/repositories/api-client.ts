import { type ErrorReply, errorReplySchema } from '@charmade/contract/errors';
import { type SessionTokens, sessionTokensSchema } from '@charmade/contract/sessions';
import { AxiosError, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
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
  const pendingRefreshes = new Map<SessionTokens, Promise<void>>();

  function convertToRequestError(error: unknown): unknown {
    if (!isAxiosError(error)) return error;
    // A reply in any other format comes from a proxy or a captive portal, not from the server.
    const { data: reply } = errorReplySchema.safeParse(error.response?.data);
    if (!reply) return createConnectionError();
    onRefusal(reply);
    return new RequestError(reply.code, reply.message);
  }

  /** Replaces the outcome of `operation` with an error once its session has ended, so none reaches the next member. */
  function bindToSession<Result>(operation: Promise<Result>): Promise<Result> {
    const sessionNumber = tokenStore.getSessionNumber();
    return operation.finally(() => {
      if (tokenStore.getSessionNumber() !== sessionNumber)
        throw new RequestError('session_ended', "You're signed out.");
    });
  }

  async function sendWithTimeoutRetry(config: AxiosRequestConfig): Promise<unknown> {
    const sendOnce = (): Promise<AxiosResponse> => bindToSession(http.request(config));
    try {
      const response = await sendOnce().catch((error: unknown) => {
        if (isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) return sendOnce();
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

  async function exchangeRefreshToken({ refreshToken }: SessionTokens): Promise<void> {
    try {
      const reply = await sendWithTimeoutRetry({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
      await tokenStore.saveRefreshedTokens(sessionTokensSchema.parse(reply));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) onUnauthorized();
      throw error;
    }
  }

  async function refreshTokens(expiredTokens: SessionTokens): Promise<void> {
    if (tokenStore.getTokens() !== expiredTokens) return;
    const refresh =
      pendingRefreshes.get(expiredTokens) ??
      exchangeRefreshToken(expiredTokens).finally(() => pendingRefreshes.delete(expiredTokens));
    pendingRefreshes.set(expiredTokens, refresh);
    await refresh;
  }

  return {
    refreshTokens,
    async sendRequest(method, path, replySchema, options) {
      const config = { ...options, method, url: path };
      const tokens = tokenStore.getTokens();
      const reply = await sendWithCurrentToken(config).catch(async (error: unknown) => {
        if (!tokens || !hasErrorCode(error, 'unauthorized')) throw error;
        await bindToSession(refreshTokens(tokens));
        return sendWithCurrentToken(config);
      });
      return replySchema.parse(reply);
    },
  };
}
