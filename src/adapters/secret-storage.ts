import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { SecretStorage } from '~/types/platform';

export const secretStorage: SecretStorage = {
  getItem: (key) => getItemAsync(key),
  // This accessibility class keeps the value out of a backup that is restored to another phone.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: (key) => deleteItemAsync(key),
};
