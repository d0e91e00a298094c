export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Holds one member's data, and is cleared when a session starts or ends. */
export interface CacheStorage extends KeyValueStorage {
  clear(): Promise<void>;
}
