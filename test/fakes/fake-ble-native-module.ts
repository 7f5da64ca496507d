// Stands in for the native half of react-native-ble-plx, so the library's own JavaScript runs in specs.
// Import this file before the library, which reads NativeModules.BlePlx when it loads.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const ERROR_CODES = {
  cancelled: 2,
  disconnected: 201,
  notFound: 204,
  notConnected: 205,
  servicesNotDiscovered: 303,
  locationDisabled: 601,
};

export const SERVICE_UUID = '0000180D-0000-1000-8000-00805F9B34FB';
export const CHARACTERISTIC_UUID = '00002A37-0000-1000-8000-00805F9B34FB';
export const DEVICE_ID = 'strap';

const nativeModule = {
  ScanEvent: 'scan',
  ReadEvent: 'read',
  StateChangeEvent: 'state',
  DisconnectionEvent: 'disconnection',
  addListener() {},
  removeListeners() {},
};
NativeModules.BlePlx = nativeModule;

function createError(errorCode: number) {
  return new Error(JSON.stringify({ errorCode }));
}

/** Resets the native module to one disconnected device, and returns its controls. */
export function installFakeBleModule() {
  const device = { id: DEVICE_ID, name: 'Cached name' };
  const monitors = new Map<string, { resolve: () => void; reject: (error: Error) => void }>();
  let attempt: { resolve: (device: object) => void; reject: (error: Error) => void } | null = null;
  let isDiscovered = false;

  /** A failed attempt and the app's own disconnection also emit the event, never with an error. */
  function endConnection() {
    attempt?.reject(createError(ERROR_CODES.cancelled));
    attempt = null;
    fake.isConnected = false;
    isDiscovered = false;
    monitors.forEach(({ reject }) => reject(createError(ERROR_CODES.disconnected)));
    monitors.clear();
    DeviceEventEmitter.emit('disconnection', [null, { id: DEVICE_ID }]);
  }

  const fake = {
    state: 'PoweredOn',
    hasClient: false,
    isConnected: false,
    isKnownToSystem: true,
    isConnectedByAnotherApp: false,
    scan: null as { uuids: string[]; options: object } | null,
    scanStartCount: 0,
    connectOptions: [] as object[],
    mtu: 23,
    endConnection,
    hasPendingAttempt: () => attempt !== null,
    getMonitorCount: () => monitors.size,
    getListenerCount: () =>
      ['scan', 'read', 'disconnection'].reduce(
        (sum, event) => sum + DeviceEventEmitter.listenerCount(event),
        0,
      ),
    acceptAttempt() {
      fake.isConnected = attempt !== null;
      attempt?.resolve(device);
      attempt = null;
    },
    setState(state: string) {
      fake.state = state;
      DeviceEventEmitter.emit('state', state);
    },
    sendAdvertisement() {
      fake.isKnownToSystem = true;
      DeviceEventEmitter.emit('scan', [
        null,
        { ...device, localName: 'Strap', rssi: -60, serviceUUIDs: [SERVICE_UUID] },
      ]);
    },
    failScan: (errorCode: number) =>
      DeviceEventEmitter.emit('scan', [JSON.stringify({ errorCode }), null]),
    sendValue: (value: string) =>
      monitors.forEach((_monitor, transactionId) =>
        DeviceEventEmitter.emit('read', [null, { value }, transactionId]),
      ),
  };

  ['scan', 'read', 'state', 'disconnection'].forEach((event) =>
    DeviceEventEmitter.removeAllListeners(event),
  );
  Object.assign(nativeModule, {
    createClient: () => (fake.hasClient = true),
    state: async () => fake.state,
    async startDeviceScan(uuids: string[], options: object) {
      fake.scan = { uuids, options };
      fake.scanStartCount += 1;
    },
    stopDeviceScan: async () => (fake.scan = null),
    connectedDevices: async (uuids: string[]) =>
      Platform.OS === 'ios' &&
      fake.isConnectedByAnotherApp &&
      uuids.includes(SERVICE_UUID.toLowerCase())
        ? [device]
        : [],
    isDeviceConnected: async () => fake.isConnected,
    connectToDevice(_deviceId: string, options: object) {
      fake.connectOptions.push(options);
      if (!fake.isKnownToSystem) return Promise.reject(createError(ERROR_CODES.notFound));
      return new Promise((resolve, reject) => (attempt = { resolve, reject }));
    },
    async cancelDeviceConnection() {
      const wasPending = attempt !== null;
      if (!wasPending && !fake.isConnected) throw createError(ERROR_CODES.notConnected);
      endConnection();
      if (wasPending && Platform.OS === 'ios') throw createError(ERROR_CODES.cancelled);
      return device;
    },
    async requestMTUForDevice(_deviceId: string, mtu: number) {
      fake.mtu = mtu;
      return device;
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      if (!fake.isConnected) throw createError(ERROR_CODES.notConnected);
      isDiscovered = true;
      return device;
    },
    servicesForDevice: async () => [{ uuid: SERVICE_UUID }],
    characteristicsForDevice: async () => [
      { uuid: CHARACTERISTIC_UUID, serviceUUID: SERVICE_UUID },
    ],
    monitorCharacteristicForDevice(
      _deviceId: string,
      _serviceUuid: string,
      _uuid: string,
      transactionId: string,
    ) {
      if (!isDiscovered) return Promise.reject(createError(ERROR_CODES.servicesNotDiscovered));
      return new Promise<void>((resolve, reject) =>
        monitors.set(transactionId, { resolve, reject }),
      );
    },
    async cancelTransaction(transactionId: string) {
      const monitor = monitors.get(transactionId);
      monitors.delete(transactionId);
      if (Platform.OS === 'android') monitor?.reject(createError(ERROR_CODES.cancelled));
      else monitor?.resolve();
    },
  });
  return fake;
}
