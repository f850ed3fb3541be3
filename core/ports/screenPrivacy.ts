export interface ScreenPrivacy {
  /** Makes the system hide the current window in the app switcher, even while JavaScript is busy. */
  protectWindow(): Promise<void>;
}
