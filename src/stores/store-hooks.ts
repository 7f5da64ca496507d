import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { Recording } from '~/lib/recording/recording-state';
import type { Stores } from './create-stores';

export const StoresContext = createContext<Stores | null>(null);

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('A store hook was called outside StoresContext');
  return stores;
}

/** Like zustand's `useStore`, but a change renders only in the foreground and while `isVisible`. */
function useVisibleState<State, Selected>(
  store: StoreApi<State>,
  selector: (state: State) => Selected,
  isVisible = true,
): Selected {
  const { lifecycle } = useStores();
  const subscribe = useCallback(
    (onChange: () => void) => {
      function notifyIfVisible(): void {
        if (isVisible && lifecycle.getState().isForeground) onChange();
      }
      const unsubscribers = [
        store.subscribe(notifyIfVisible),
        lifecycle.subscribe(notifyIfVisible),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [store, lifecycle, isVisible],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelectedState(selector) {
    return useVisibleState(selectStore(useStores()), selector);
  };
}

export const useBluetoothStore = createStoreHook((stores) => stores.bluetooth);
export const useLifecycleStore = createStoreHook((stores) => stores.lifecycle);
export const useHealthStore = createStoreHook((stores) => stores.health);
export const useHistoryStore = createStoreHook((stores) => stores.history);
export const useMachinesStore = createStoreHook((stores) => stores.machines);
export const useMusicStore = createStoreHook((stores) => stores.music);
export const useRecordingStore = createStoreHook((stores) => stores.recording);
export const useReviewStore = createStoreHook((stores) => stores.review);
export const useSensorsStore = createStoreHook((stores) => stores.sensors);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useSharingStore = createStoreHook((stores) => stores.sharing);
export const useStorageStore = createStoreHook((stores) => stores.storage);
export const useUploadStore = createStoreHook((stores) => stores.upload);

/** Returns the workout in progress. It triggers no render while another screen covers the caller's. */
export function useRecordingSnapshot(): Recording | null {
  return useVisibleState(useStores().recording, (state) => state.snapshot, useIsFocused());
}
