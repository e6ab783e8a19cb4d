/**
 * Storage for secrets. Keys match `[\w.-]+` and values stay under 2 KB.
 * On iOS, values outlive an uninstall.
 */
export interface SecureStore {
  /** Rejects when the stored value cannot be decrypted. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
