/** Unencrypted string storage. It is deleted when the app is uninstalled. */
export interface KeyValueStore {
  /** Returns one value per key, in order, with `null` for a missing key. */
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}
