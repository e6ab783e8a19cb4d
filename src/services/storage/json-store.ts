/** Stores JSON values by key. Operations take effect in call order. */
export interface JsonStore {
  /** Resolves to `null` for a value that is missing or cannot be decrypted. */
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}
