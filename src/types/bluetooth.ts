export type BluetoothState = 'unknown' | 'on' | 'off' | 'denied' | 'unsupported';

export interface BleTransport {
  openSystemSettings: (state: BluetoothState) => Promise<void>;
}
