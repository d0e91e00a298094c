import { type SessionTokens, sessionTokensSchema } from '@charmade/contract/sessions';

import type { KeyValueStorage } from '@/adapters/storage';

export const TOKENS_KEY = 'session-tokens';

export interface TokenStore {
  /** Reads the stored tokens into memory. Call it once, before `getTokens`. */
  restoreTokens(): Promise<void>;
  getTokens(): SessionTokens | null;
  saveTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export function createTokenStore(secureStorage: KeyValueStorage): TokenStore {
  let currentTokens: SessionTokens | null = null;
  return {
    async restoreTokens() {
      const json = await secureStorage.getItem(TOKENS_KEY);
      currentTokens = json ? sessionTokensSchema.parse(JSON.parse(json)) : null;
    },
    getTokens: () => currentTokens,
    saveTokens(tokens) {
      currentTokens = tokens;
      return secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
    },
    clearTokens() {
      currentTokens = null;
      return secureStorage.removeItem(TOKENS_KEY);
    },
  };
}
