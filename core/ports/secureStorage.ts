/** The keychain on iOS, Keystore-encrypted preferences on Android. Keys match `[\w.-]+`. */
export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}
