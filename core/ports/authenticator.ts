/** `noScreenLock`: the phone has no passcode, so no prompt was shown. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noScreenLock';

export interface Authenticator {
  /**
   * Shows the biometric prompt, with the device passcode as fallback. While it is open, the app state is
   * `inactive` on iOS and can be `background` on Android.
   */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
