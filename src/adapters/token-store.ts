import { type SessionTokens, sessionTokensSchema } from '@charmade/contract/sessions';

import type { KeyValueStorage } from '@/adapters/storage';

export const TOKENS_KEY = 'session-tokens';

export interface TokenStore {
  /** Reads the stored tokens into memory. Call it once, before `getTokens`. */
  restoreTokens(): Promise<void>;
  getTokens(): SessionTokens | null;
  /** Changes at each sign-in and sign-out, and not at a refresh. */
  getSessionNumber(): number;
  saveSignInTokens(tokens: SessionTokens): Promise<void>;
  saveRefreshedTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export function createTokenStore(secureStorage: KeyValueStorage): TokenStore {
  let currentTokens: SessionTokens | null = null;
  let sessionNumber = 0;

  function saveTokens(tokens: SessionTokens): Promise<void> {
    currentTokens = tokens;
    return secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  return {
    async restoreTokens() {
      const json = await secureStorage.getItem(TOKENS_KEY);
      currentTokens = json ? sessionTokensSchema.parse(JSON.parse(json)) : null;
    },
    getTokens: () => currentTokens,
    getSessionNumber: () => sessionNumber,
    saveSignInTokens(tokens) {
      sessionNumber += 1;
      return saveTokens(tokens);
    },
    saveRefreshedTokens: saveTokens,
    clearTokens() {
      sessionNumber += 1;
      currentTokens = null;
      return secureStorage.removeItem(TOKENS_KEY);
    },
  };
}
