import {
  CHARACTERISTIC_UUID,
  DEVICE_ID,
  ERROR_CODES,
  installFakeBleModule,
  SERVICE_UUID,
} from '../../../test/fakes/fake-ble-native-module';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode } from 'react-native-ble-plx';
import { flushPromises } from '../../../test/fakes/fake-clock';
import { createBlePlxTransport } from './ble-plx-transport';

const isAndroid = Platform.OS === 'android';

let native;
let transport;
let abortController;

beforeEach(() => {
  BleManager.sharedInstance = null;
  native = installFakeBleModule();
  transport = createBlePlxTransport();
  abortController = new AbortController();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

function requestConnection(isLowPower = false) {
  return transport.connect(DEVICE_ID, { isLowPower, signal: abortController.signal });
}

async function openLink(listener = () => undefined) {
  const request = requestConnection();
  await flushPromises();
  native.acceptAttempt();
  const link = await request;
  link.subscribe(CHARACTERISTIC_UUID.toLowerCase(), listener);
  return link;
}

describe('state and permissions', () => {
  it('creates no native client before the first use', () => {
    expect(native.hasClient).toBe(false);
  });

  it('reports the current state and each change', async () => {
    const states = [];
    transport.watchState((state) => states.push(state));
    await flushPromises();

    native.setState('PoweredOff');
    await flushPromises();

    expect(states).toEqual(['on', 'off']);
  });

  it('reports a refused permission', async () => {
    if (isAndroid) PermissionsAndroid.check.mockResolvedValue(false);
    else native.setState('Unauthorized');

    expect(await new Promise(transport.watchState)).toBe('denied');
  });

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])(
    'requests runtime permissions for API level %i on Android only',
    async (apiLevel, permissions) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      PermissionsAndroid.check.mockResolvedValue(false);
      const requestMultiple = jest
        .spyOn(PermissionsAndroid, 'requestMultiple')
        .mockReset()
        .mockResolvedValue({});

      await transport.requestPermission();

      expect(requestMultiple.mock.calls).toEqual(isAndroid ? [[permissions]] : []);
    },
  );

  it('opens system settings when Bluetooth is off', async () => {
    await transport.openSystemSettings('off');

    expect(isAndroid ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scan', () => {
  it('filters on six services with continuous signal updates', () => {
    transport.scan(jest.fn(), jest.fn());

    expect(native.scan.uuids.map((uuid) => uuid.slice(0, 8))).toEqual([
      'ce060000',
      'ce060010',
      '00001826',
      '00001818',
      '00001816',
      '0000180d',
    ]);
    expect(native.scan.options).toEqual({ allowDuplicates: true, scanMode: ScanMode.LowLatency });
  });

  it('reports the advertised name and lower-case UUIDs', () => {
    const onAdvertisement = jest.fn();
    transport.scan(onAdvertisement, jest.fn());

    native.sendAdvertisement();

    expect(onAdvertisement).toHaveBeenCalledWith({
      deviceId: DEVICE_ID,
      name: 'Strap',
      rssi: -60,
      serviceUuids: [SERVICE_UUID.toLowerCase()],
    });
  });

  it('includes a system-connected device on iOS only', async () => {
    const onAdvertisement = jest.fn();
    native.isConnectedByAnotherApp = true;

    transport.scan(onAdvertisement, jest.fn());
    await flushPromises();

    expect(onAdvertisement).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });

  it('reports disabled location services', () => {
    const onFailure = jest.fn();
    transport.scan(jest.fn(), onFailure);

    native.failScan(ERROR_CODES.locationDisabled);

    expect(onFailure).toHaveBeenCalledWith('locationOff');
  });

  it('shares one native scan between two callers', () => {
    const stopFunctions = [
      transport.scan(jest.fn(), jest.fn()),
      transport.scan(jest.fn(), jest.fn()),
    ];

    stopFunctions.forEach((stopScan) => stopScan());

    expect([native.scanStartCount, native.scan, native.getListenerCount()]).toEqual([1, null, 0]);
  });
});

describe('connect', () => {
  it.each([
    [false, { autoConnect: false, timeout: 5000 }],
    [true, { autoConnect: true }],
  ])(
    'with isLowPower %s passes options on Android and none on iOS',
    async (isLowPower, androidOptions) => {
      void requestConnection(isLowPower);
      await flushPromises();

      expect(native.connectOptions).toEqual([isAndroid ? androidOptions : {}]);
    },
  );

  it('requests a larger MTU on Android only', async () => {
    await openLink();

    expect(native.mtu).toBe(isAndroid ? 185 : 23);
  });

  it('delivers notifications as bytes', async () => {
    const listener = jest.fn();
    await openLink(listener);

    native.sendValue('Bow=');

    expect([...listener.mock.lastCall[0]]).toEqual([0x06, 0x8c]);
  });

  it('rejects a failed attempt and leaves no listener', async () => {
    const request = requestConnection();
    await flushPromises();

    native.endConnection();

    await expect(request).rejects.toThrow();
    expect(native.getListenerCount()).toBe(0);
  });

  it.each([
    ['in the same tick', false],
    ['while it is pending', true],
  ])('cancels an attempt that is aborted %s', async (_name, isPending) => {
    const request = requestConnection(true);
    if (isPending) await flushPromises();

    abortController.abort();

    await expect(request).rejects.toThrow();
    expect(native.hasPendingAttempt()).toBe(false);
  });

  it('disconnects an open link on abort', async () => {
    const link = await openLink();

    abortController.abort();
    await link.closed;

    expect(native.isConnected).toBe(false);
  });

  it('scans for a device id that the system has forgotten', async () => {
    native.isKnownToSystem = false;
    void requestConnection();
    await flushPromises();

    native.sendAdvertisement();
    await flushPromises();

    expect([native.hasPendingAttempt(), native.scan]).toEqual([true, null]);
  });

  it('has one monitor and its two listeners after 200 disconnections', async () => {
    for (let cycle = 0; cycle < 200; cycle += 1) {
      const link = await openLink();
      native.endConnection();
      await link.closed;
    }

    await openLink();

    expect([native.getMonitorCount(), native.getListenerCount()]).toEqual([1, 2]);
  });
});
