import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PairingFailure } from '~/lib/sensors/pairing';
import { findPreferredProfile } from '~/lib/sensors/sensor-profiles';
import type { SensorSource } from '~/lib/sensors/sensor-source';
import type { ValueRepository } from '~/lib/storage/value-repository';
import { getIsoTime } from '~/lib/time/iso-time';
import type { Machine } from '~/types/machine';
import type { AppLifecycle, Clock } from '~/types/platform';
import {
  SENSOR_KINDS,
  type DiscoveredSensor,
  type SensorConnection,
  type SensorKind,
  type SensorProfile,
} from '~/types/sensor';
import type { BluetoothStore } from './bluetooth.store';
import type { SettingsStore } from './settings.store';

/**
 * - `idle`: sensors are connected in the foreground only; a connected PM5 stops advertising.
 * - `waiting`: a workout awaits its first reading; sensors stay connected in the background.
 * - `recording`: as `waiting`, and the erg cannot change.
 * - `finished`: sensors stay disconnected until the user asks for them.
 */
type WorkoutPhase = 'idle' | 'waiting' | 'recording' | 'finished';

interface SensorsState {
  /** Most recently used first. */
  profiles: SensorProfile[];
  connections: Record<SensorKind, SensorConnection>;
  /** The last pairing attempt. `failure` is null while it is in progress. */
  pairing: { sensor: DiscoveredSensor; failure: PairingFailure | null } | null;
  workoutPhase: WorkoutPhase;
  /** Whether sensors of `kind` cannot be paired, bound or forgotten now. */
  isLocked: (kind: SensorKind) => boolean;
  loadProfiles: () => Promise<void>;
  pairSensor: (sensor: DiscoveredSensor) => Promise<void>;
  /** Prefers this sensor to others of its kind and machine, and selects its machine. */
  connectSensor: (profile: SensorProfile) => void;
  /** Connects after Finish, and restarts the retry period of each sensor in standby. */
  reconnectSensors: () => void;
  bindSensor: (profile: SensorProfile, machine: Machine) => void;
  forgetSensor: (profile: SensorProfile) => void;
  setWorkoutPhase: (workoutPhase: WorkoutPhase) => void;
}

export type SensorsStore = StoreApi<SensorsState>;

interface SensorsStoreDependencies {
  appLifecycle: AppLifecycle;
  bluetooth: BluetoothStore;
  clock: Clock;
  repository: ValueRepository<SensorProfile[]>;
  sensorSource: SensorSource;
  settings: SettingsStore;
}

const DISCONNECTED: SensorConnection = { sensorId: null, status: 'disconnected' };

export function createSensorsStore({
  appLifecycle,
  bluetooth,
  clock,
  repository,
  sensorSource,
  settings,
}: SensorsStoreDependencies): SensorsStore {
  return createStore<SensorsState>((set, get) => {
    /** Makes the open connections match the profiles, the selected machine and the app state. */
    function syncConnections(): void {
      const { profiles, pairing, workoutPhase } = get();
      const { selectedMachine } = settings.getState().settings;
      const areSensorsNeeded =
        workoutPhase === 'idle' ? appLifecycle.isForeground() : workoutPhase !== 'finished';
      const canConnect = areSensorsNeeded && bluetooth.getState().bluetoothState === 'on';

      for (const kind of SENSOR_KINDS) {
        if (pairing?.sensor.kind === kind && pairing.failure === null) continue;
        const profile = findPreferredProfile(profiles, kind, selectedMachine);
        if (canConnect && profile?.autoReconnect)
          sensorSource.connect(kind, profile.id, selectedMachine);
        else sensorSource.disconnect(kind);
      }
    }

    function saveProfiles(profiles: SensorProfile[]): void {
      repository.saveValue(profiles);
      set({ profiles });
    }

    function updateProfile(sensorId: string | null, changes: Partial<SensorProfile>): void {
      saveProfiles(
        get().profiles.map((profile) =>
          profile.id === sensorId ? { ...profile, ...changes } : profile,
        ),
      );
    }

    function isLocked(kind: SensorKind): boolean {
      return kind === 'erg' && get().workoutPhase === 'recording';
    }

    sensorSource.onConnectionChange((kind, connection) => {
      const isFirstConnection =
        connection.status === 'connected' && get().connections[kind].status !== 'reconnecting';
      set({ connections: { ...get().connections, [kind]: connection } });
      if (isFirstConnection)
        updateProfile(connection.sensorId, { lastConnectedAt: getIsoTime(clock) });
    });
    appLifecycle.onForegroundChange(syncConnections);
    bluetooth.subscribe((state, previous) => {
      if (state.bluetoothState !== previous.bluetoothState) syncConnections();
    });
    settings.subscribe((state, previous) => {
      if (state.settings.selectedMachine !== previous.settings.selectedMachine)
        get().reconnectSensors();
    });

    return {
      profiles: [],
      connections: { erg: DISCONNECTED, hr: DISCONNECTED },
      pairing: null,
      workoutPhase: 'idle',
      isLocked,

      async loadProfiles() {
        const profiles = (await repository.loadValue()) ?? [];
        set({ profiles });
        // Without a paired sensor, the iOS permission prompt waits for the first scan.
        if (profiles.length > 0) bluetooth.getState().watchBluetooth();
      },

      async pairSensor(sensor) {
        if (isLocked(sensor.kind) || get().pairing?.failure === null) return;
        set({ pairing: { sensor, failure: null } });
        const result = await sensorSource.pair(
          sensor,
          settings.getState().settings.selectedMachine,
        );
        if (result.isPaired) {
          const { id, kind, name } = sensor;
          get().connectSensor({
            id,
            kind,
            name,
            machine: result.machine,
            lastConnectedAt: getIsoTime(clock),
            autoReconnect: true,
          });
        }
        set({ pairing: result.isPaired ? null : { sensor, failure: result.failure } });
        syncConnections();
      },

      connectSensor(profile) {
        if (!isLocked(profile.kind)) {
          saveProfiles([profile, ...get().profiles.filter(({ id }) => id !== profile.id)]);
          if (profile.machine)
            settings.getState().updateSettings({ selectedMachine: profile.machine });
        }
        get().reconnectSensors();
      },

      reconnectSensors() {
        if (get().workoutPhase === 'finished') set({ workoutPhase: 'idle' });
        SENSOR_KINDS.filter((kind) => get().connections[kind].status === 'standby').forEach(
          sensorSource.disconnect,
        );
        syncConnections();
      },

      bindSensor(profile, machine) {
        if (isLocked(profile.kind)) return;
        // The erg in use stays connected: the selection follows it to its new machine.
        if (get().connections.erg.sensorId === profile.id)
          get().connectSensor({ ...profile, machine });
        else updateProfile(profile.id, { machine });
        syncConnections();
      },

      forgetSensor(profile) {
        if (isLocked(profile.kind)) return;
        saveProfiles(get().profiles.filter(({ id }) => id !== profile.id));
        syncConnections();
      },

      setWorkoutPhase(workoutPhase) {
        set({ workoutPhase });
        syncConnections();
      },
    };
  });
}
