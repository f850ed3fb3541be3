/** iCloud Keychain. An item reaches the user's other iPhones late, or never if the user turned it off. */
export interface SyncKeychain {
  get(account: string): Promise<string | null>;
  set(account: string, value: string): Promise<void>;
  delete(account: string): Promise<void>;
}
