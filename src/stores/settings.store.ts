import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ValueRepository } from '~/lib/storage/value-repository';
import type { AppSettings } from '~/types/settings';

const DEFAULT_SETTINGS: AppSettings = {
  selectedMachine: 'bike',
  speedUnit: 'km',
  musicEnabled: false,
  healthEnabled: false,
  uploadBetaEnabled: false,
  autoLockHintDismissed: false,
};

interface SettingsState {
  settings: AppSettings;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<AppSettings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(repository: ValueRepository<AppSettings>): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    async loadSettings() {
      set({ settings: (await repository.loadValue()) ?? DEFAULT_SETTINGS });
    },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      repository.saveValue(settings);
      set({ settings });
    },
  }));
}
