import type { SessionTokens } from '@charmade/contract/sessions';

import type { TestServer } from './server';
import { signAccessToken } from '../server/src/lib/access-tokens';

export async function createTestSession(server: TestServer, userId: string): Promise<SessionTokens> {
  const accessToken = await signAccessToken(server.context.config.tokenSecret, userId, server.clock.now());
  return { accessToken, refreshToken: '' };
}
