import { createListeners } from '~/lib/listeners';
import type {
  Advertisement,
  BleLink,
  BleTransport,
  BluetoothState,
  ConnectOptions,
} from '~/types/bluetooth';
import type { Clock } from '~/types/platform';

const CONNECT_TIMEOUT_MS = 5000;

export interface SimulatedDevice extends Advertisement {
  characteristicUuids: string[];
}

export interface Packet {
  characteristicUuid: string;
  bytes: Uint8Array;
}

interface OpenLink {
  deviceId: string;
  subscriptions: { characteristicUuid: string; listener: (bytes: Uint8Array) => void }[];
  close: () => void;
}

interface ConnectionAttempt {
  deviceId: string;
  timeMs: number;
  isLowPower: boolean;
  isPending: boolean;
}

export interface SimulatedTransport extends BleTransport {
  attempts: ConnectionAttempt[];
  /** The packet is lost unless the app has subscribed to its characteristic. */
  sendPacket: (deviceId: string, packet: Packet) => void;
  /** An unreachable device loses its link and stops advertising. */
  setReachable: (deviceId: string, isReachable: boolean) => void;
  setState: (state: BluetoothState) => void;
  listLinkedDeviceIds: () => string[];
  listSubscribedUuids: () => string[];
}

export function createSimulatedTransport(
  clock: Clock,
  devices: SimulatedDevice[],
): SimulatedTransport {
  const stateListeners = createListeners<[BluetoothState]>();
  const availabilityListeners = createListeners<[]>();
  const unreachableIds = new Set<string>();
  const links = new Set<OpenLink>();
  const attempts: ConnectionAttempt[] = [];
  let state: BluetoothState = 'on';

  function listAvailableDevices(): SimulatedDevice[] {
    return devices.filter(({ deviceId }) => state === 'on' && !unreachableIds.has(deviceId));
  }

  function findAvailableDevice(deviceId: string): SimulatedDevice | undefined {
    return listAvailableDevices().find((device) => device.deviceId === deviceId);
  }

  function handleAvailabilityChange(): void {
    [...links]
      .filter(({ deviceId }) => !findAvailableDevice(deviceId))
      .forEach((link) => link.close());
    availabilityListeners.notify();
  }

  function setState(nextState: BluetoothState): void {
    state = nextState;
    handleAvailabilityChange();
    stateListeners.notify(state);
  }

  /** Resolves when the attempt can succeed or has to fail. */
  function waitForAttempt(deviceId: string, { isLowPower, signal }: ConnectOptions): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = isLowPower ? undefined : clock.startTimer(endAttempt, CONNECT_TIMEOUT_MS);
      const unsubscribe = availabilityListeners.add(checkAttempt);
      signal.addEventListener('abort', endAttempt);
      checkAttempt();

      function checkAttempt(): void {
        if (signal.aborted || state !== 'on' || findAvailableDevice(deviceId)) endAttempt();
      }

      function endAttempt(): void {
        cancelTimer?.();
        unsubscribe();
        signal.removeEventListener('abort', endAttempt);
        resolve();
      }
    });
  }

  function openLink(
    { deviceId, characteristicUuids }: SimulatedDevice,
    signal: AbortSignal,
  ): BleLink {
    const link: OpenLink = { deviceId, subscriptions: [], close: () => undefined };
    const closed = new Promise<void>((resolve) => {
      link.close = () => {
        links.delete(link);
        signal.removeEventListener('abort', link.close);
        resolve();
      };
    });
    links.add(link);
    signal.addEventListener('abort', link.close);
    return {
      characteristicUuids,
      subscribe: (characteristicUuid, listener) =>
        link.subscriptions.push({ characteristicUuid, listener }),
      close: link.close,
      closed,
    };
  }

  return {
    attempts,
    setState,
    requestPermission: () => Promise.resolve(),
    // The simulated user corrects the problem at once.
    openSystemSettings: () => Promise.resolve(setState('on')),

    watchState(listener) {
      void Promise.resolve().then(() => stateListeners.notify(state));
      return stateListeners.add(listener);
    },

    scan(onAdvertisement) {
      void Promise.resolve().then(availabilityListeners.notify);
      return availabilityListeners.add(() =>
        listAvailableDevices().forEach((device) => onAdvertisement(device)),
      );
    },

    async connect(deviceId, options) {
      const attempt = {
        deviceId,
        timeMs: clock.getTimeMs(),
        isLowPower: options.isLowPower,
        isPending: true,
      };
      attempts.push(attempt);
      await waitForAttempt(deviceId, options);
      attempt.isPending = false;
      const device = findAvailableDevice(deviceId);
      if (!device || options.signal.aborted)
        throw new Error(`Connection attempt to deviceId ${deviceId} failed`);
      return openLink(device, options.signal);
    },

    sendPacket(deviceId, { characteristicUuid, bytes }) {
      [...links]
        .flatMap((link) => (link.deviceId === deviceId ? link.subscriptions : []))
        .filter((subscription) => subscription.characteristicUuid === characteristicUuid)
        .forEach(({ listener }) => listener(bytes));
    },

    setReachable(deviceId, isReachable) {
      if (isReachable) unreachableIds.delete(deviceId);
      else unreachableIds.add(deviceId);
      handleAvailabilityChange();
    },

    listLinkedDeviceIds: () => [...links].map(({ deviceId }) => deviceId),
    listSubscribedUuids: () =>
      [...links].flatMap(({ subscriptions }) =>
        subscriptions.map(({ characteristicUuid }) => characteristicUuid),
      ),
  };
}
