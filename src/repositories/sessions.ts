import { emptyReplySchema } from '@charmade/contract/primitives';
import { type Credentials, type SessionTokens, sessionTokensSchema } from '@charmade/contract/sessions';

import type { ApiClient } from '@/repositories/api-client';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest('POST', '/auth/codes', emptyReplySchema, { data: { email } });
}

export function createSession(api: ApiClient, credentials: Credentials): Promise<SessionTokens> {
  return api.sendRequest('POST', '/auth/sessions', sessionTokensSchema, { data: credentials });
}

export async function revokeSession(api: ApiClient, { refreshToken }: SessionTokens): Promise<void> {
  await api.sendRequest('POST', '/auth/sign-out', emptyReplySchema, { data: { refreshToken } });
}
