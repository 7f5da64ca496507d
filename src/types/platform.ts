export type Unsubscribe = () => void;
export type CancelTimer = () => void;

export interface Clock {
  /** Unix time in milliseconds. */
  getTimeMs: () => number;
  /** One-shot timer. It fires late, or not at all, while the app is suspended. */
  startTimer: (callback: () => void, delayMs: number) => CancelTimer;
}

export interface AppLifecycle {
  isForeground: () => boolean;
  /** Reports changes only. A system dialog over the app (iOS `inactive`) is not a change. */
  onForegroundChange: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

/** Encrypted storage: the iOS Keychain or the Android Keystore. */
export type SecretStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface RecordingNotification {
  title: string;
  text: string;
}

/** Keeps the process running in the background. No method throws or rejects. */
export interface RecordingService {
  /** Idempotent. Does nothing without Bluetooth permission, so callers repeat it after a grant. */
  start: (notification: RecordingNotification) => Promise<void>;
  updateNotification: (notification: RecordingNotification) => void;
  stop: () => void;
}
