import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Repositories } from '~/lib/storage/repositories';
import { getIsoTime } from '~/lib/time/iso-time';
import { createMachineSettings, THRESHOLD_HISTORY_LIMIT } from '~/lib/zones/threshold';
import {
  MACHINES,
  type Machine,
  type MachineSettings,
  type ThresholdEntry,
  type ThresholdSource,
} from '~/types/machine';
import type { Clock } from '~/types/platform';
import type { WorkoutHeader } from '~/types/workout';

interface MachinesState {
  machineSettings: Record<Machine, MachineSettings>;
  loadMachines: () => Promise<void>;
  saveThreshold: (machine: Machine, thresholdWatts: number, source: ThresholdSource) => void;
  /** Saves the threshold of an eligible test. Idempotent, so that recovery can repeat it. */
  saveTestThreshold: (workout: WorkoutHeader) => void;
  /** Adds the previous threshold as a new entry, so the replaced one stays in the history. */
  restorePreviousThreshold: (machine: Machine) => void;
}

export type MachinesStore = StoreApi<MachinesState>;

export function createMachinesStore(
  repositories: Repositories['thresholds'],
  clock: Clock,
): MachinesStore {
  return createStore<MachinesState>((set, get) => {
    function getHistory(machine: Machine): ThresholdEntry[] {
      return get().machineSettings[machine].history;
    }

    function setHistory(machine: Machine, history: ThresholdEntry[]): void {
      set({
        machineSettings: {
          ...get().machineSettings,
          [machine]: createMachineSettings(machine, history),
        },
      });
    }

    function addEntry(machine: Machine, entry: ThresholdEntry): void {
      const history = [entry, ...getHistory(machine)].slice(0, THRESHOLD_HISTORY_LIMIT);
      repositories[machine].saveValue(history);
      setHistory(machine, history);
    }

    return {
      machineSettings: {
        bike: createMachineSettings('bike', []),
        row: createMachineSettings('row', []),
        ski: createMachineSettings('ski', []),
      },

      async loadMachines() {
        await Promise.all(
          MACHINES.map(async (machine) =>
            setHistory(machine, (await repositories[machine].loadValue()) ?? []),
          ),
        );
      },

      saveThreshold(machine, thresholdWatts, source) {
        addEntry(machine, {
          thresholdWatts,
          source,
          updatedAt: getIsoTime(clock),
          restoredAt: null,
        });
      },

      saveTestThreshold({ machine, isTest, testResult, startedAt }) {
        const thresholdWatts = testResult?.thresholdWatts;
        if (isTest === 'none' || !thresholdWatts) return;
        const isSaved = getHistory(machine).some(
          (entry) =>
            entry.source === isTest &&
            entry.thresholdWatts === thresholdWatts &&
            entry.updatedAt > startedAt,
        );
        if (!isSaved) get().saveThreshold(machine, thresholdWatts, isTest);
      },

      restorePreviousThreshold(machine) {
        const previousEntry = getHistory(machine)[1];
        if (previousEntry) addEntry(machine, { ...previousEntry, restoredAt: getIsoTime(clock) });
      },
    };
  });
}
