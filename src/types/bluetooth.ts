import type { Unsubscribe } from './platform';

export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export type ScanFailure = 'locationOff' | 'failed';

/** All UUIDs in this file are lower-case and 128-bit. */
export interface Advertisement {
  deviceId: string;
  name: string | null;
  /** Null for a device that the system has already connected. */
  rssi: number | null;
  serviceUuids: string[];
}

export interface BleLink {
  characteristicUuids: string[];
  /** The subscription ends when the link closes. */
  subscribe: (characteristicUuid: string, listener: (bytes: Uint8Array) => void) => void;
  close: () => void;
  /** Resolves when the link has closed, for any reason, and a new attempt is safe. */
  closed: Promise<void>;
}

export interface ConnectOptions {
  /** A low-power request stays pending until the device appears. Other requests may time out. */
  isLowPower: boolean;
  /** Aborting cancels the attempt, or closes the link that it opened. */
  signal: AbortSignal;
}

export interface BleTransport {
  /** Reports the current state, then each change. The first call shows the iOS permission prompt. */
  watchState: (listener: (state: BluetoothState) => void) => Unsubscribe;
  /** Shows the Android permission prompt. `watchState` reports the outcome. */
  requestPermission: () => Promise<void>;
  /** Opens the system settings page on which the user can correct `problem`. */
  openSystemSettings: (problem: BluetoothState | ScanFailure) => Promise<void>;
  scan: (
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ) => Unsubscribe;
  /** Resolves after service discovery. */
  connect: (deviceId: string, options: ConnectOptions) => Promise<BleLink>;
}
