import { useMachinesStore, useRecordingStore, useSettingsStore } from '~/stores/store-hooks';
import type { Machine, MachineSettings } from '~/types/machine';

interface SelectedMachine {
  machineSettings: MachineSettings;
  selectMachine: (machine: Machine) => void;
  /** The machine is locked while this is true. */
  isWorkoutActive: boolean;
}

export function useSelectedMachine(): SelectedMachine {
  const machine = useSettingsStore((state) => state.settings.selectedMachine);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return {
    machineSettings: useMachinesStore((state) => state.machineSettings[machine]),
    selectMachine: (selectedMachine) => updateSettings({ selectedMachine }),
    isWorkoutActive: useRecordingStore((state) => state.snapshot !== null),
  };
}
