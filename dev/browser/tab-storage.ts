import type { CacheStorage } from '@/adapters/storage';

/** Stores values in `sessionStorage` under `prefix`, so each browser tab is its own phone. */
export function createTabStorage(prefix: string): CacheStorage {
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
    async clear() {
      for (const key of Object.keys(sessionStorage)) if (key.startsWith(prefix)) sessionStorage.removeItem(key);
    },
  };
}
