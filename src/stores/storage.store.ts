import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Repositories } from '~/lib/storage/repositories';
import type { WriteQueue } from '~/lib/storage/write-queue';
import { MACHINES } from '~/types/machine';

interface StorageState {
  loadStatus: 'idle' | 'loading' | 'loaded' | 'failed';
  hasWriteFailure: boolean;
  /** User-facing names of the settings that were stored but could not be parsed. */
  corruptValueNames: string[];
  /** Succeeds once per JS runtime. After a failed read it can be called again. */
  loadStoredData: () => Promise<void>;
  retryWrites: () => Promise<void>;
  removeCorruptValues: () => void;
}

export type StorageStore = StoreApi<StorageState>;

interface StorageStoreDependencies {
  writeQueue: WriteQueue;
  repositories: Repositories;
  /** Rejects when a read fails. */
  loadStores: () => Promise<void>;
  onLoaded: () => void;
}

export function createStorageStore({
  writeQueue,
  repositories,
  loadStores,
  onLoaded,
}: StorageStoreDependencies): StorageStore {
  const namedValues = [
    { name: 'settings', repository: repositories.appSettings },
    { name: 'paired sensors', repository: repositories.sensorProfiles },
    ...MACHINES.map((machine) => ({
      name: `${machine} zones`,
      repository: repositories.thresholds[machine],
    })),
  ];

  return createStore<StorageState>((set, get) => {
    writeQueue.onFailureChange((hasWriteFailure) => set({ hasWriteFailure }));

    return {
      loadStatus: 'idle',
      hasWriteFailure: false,
      corruptValueNames: [],

      async loadStoredData() {
        if (get().loadStatus === 'loading' || get().loadStatus === 'loaded') return;
        set({ loadStatus: 'loading' });
        try {
          await loadStores();
        } catch {
          // Continuing with defaults would let the next write replace the unread values.
          return set({ loadStatus: 'failed' });
        }
        const corruptValueNames = namedValues
          .filter(({ repository }) => repository.isCorrupt())
          .map(({ name }) => name);
        set({ loadStatus: 'loaded', corruptValueNames });
        onLoaded();
      },

      retryWrites: writeQueue.retryWrites,

      removeCorruptValues() {
        namedValues.forEach(({ repository }) => repository.removeCorruptValue());
        set({ corruptValueNames: [] });
      },
    };
  });
}
