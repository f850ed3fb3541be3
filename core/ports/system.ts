export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** Monotonic from an arbitrary origin. It includes device sleep and ignores changes of the date. */
  getElapsedMs(): number;
}

export interface DeviceInfo {
  platform: 'ios' | 'android';
  appVersion: string;
  /** BCP 47 language tag. */
  locale: string;
  /** ISO 4217 code of the phone's region. */
  currency: string;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** Android never reports `inactive`. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppState;
  subscribe(listener: (state: AppState) => void): Unsubscribe;
}

export interface SystemSettings {
  /** Opens the app's page in the system settings. */
  open(): Promise<void>;
}

export interface Haptics {
  playImpact(): void;
  playSelection(): void;
  playSuccess(): void;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
