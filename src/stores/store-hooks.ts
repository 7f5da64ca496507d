import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Recording } from '~/lib/recording/recording-state';
import type { Stores } from './create-stores';

export const StoresContext = createContext<Stores | null>(null);

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('A store hook was called outside StoresContext');
  return stores;
}

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelectedState(selector) {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useBluetoothStore = createStoreHook((stores) => stores.bluetooth);
export const useCalendarStore = createStoreHook((stores) => stores.calendar);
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

function skipSubscription(): () => void {
  return () => undefined;
}

/** Returns the workout in progress. It triggers no render while another screen covers the caller's. */
export function useRecordingSnapshot(): Recording | null {
  const { recording } = useStores();
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? recording.subscribe : skipSubscription,
    () => recording.getState().snapshot,
  );
}
