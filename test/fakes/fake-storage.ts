import type { KeyValueStorage } from '~/types/platform';

/** The limit that app.json sets for Android's database. */
const DEFAULT_CAPACITY_BYTES = 100 * 1024 * 1024;
/** Android writes a larger value but cannot read it. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

type Operation = 'read' | 'list' | 'write' | 'remove';

export interface FakeStorage extends KeyValueStorage {
  /** Applies one pair at a time and is not atomic, as on iOS. */
  multiSet: (pairs: [key: string, value: string][]) => Promise<void>;
  /** `predicate` is called before each operation, which rejects when it returns true. */
  failWhen: (predicate: (operation: Operation, key: string) => boolean) => void;
  setCapacityBytes: (capacityBytes: number) => void;
  getEntries: () => Record<string, string>;
  getStoredBytes: () => number;
  /** The bytes of every write that was attempted. */
  getWrittenBytes: () => number;
}

export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));
  let shouldFail: Parameters<FakeStorage['failWhen']>[0] = () => false;
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let storedBytes = [...entries.keys()].reduce((sum, key) => sum + getEntryBytes(key), 0);
  let writtenBytes = 0;

  function getEntryBytes(key: string): number {
    const value = entries.get(key);
    return value === undefined ? 0 : key.length + value.length;
  }

  async function beginOperation(operation: Operation, key: string): Promise<void> {
    await Promise.resolve();
    if (shouldFail(operation, key))
      throw new Error(`Simulated ${operation} failure for key "${key}"`);
  }

  async function setItem(key: string, value: string): Promise<void> {
    writtenBytes += key.length + value.length;
    await beginOperation('write', key);
    const nextStoredBytes = storedBytes - getEntryBytes(key) + key.length + value.length;
    if (nextStoredBytes > capacityBytes)
      throw new Error(`Writing key "${key}" exceeds capacityBytes ${capacityBytes}`);
    storedBytes = nextStoredBytes;
    entries.set(key, value);
  }

  async function removeItem(key: string): Promise<void> {
    await beginOperation('remove', key);
    storedBytes -= getEntryBytes(key);
    entries.delete(key);
  }

  return {
    setItem,
    removeItem,
    async getItem(key) {
      await beginOperation('read', key);
      if (getEntryBytes(key) > MAX_READABLE_VALUE_BYTES)
        throw new Error(`Value of key "${key}" exceeds ${MAX_READABLE_VALUE_BYTES} bytes`);
      return entries.get(key) ?? null;
    },
    async getAllKeys() {
      await beginOperation('list', '');
      // AsyncStorage promises no order.
      return [...entries.keys()].reverse();
    },
    async multiSet(pairs) {
      for (const [key, value] of pairs) await setItem(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) await removeItem(key);
    },
    failWhen(predicate) {
      shouldFail = predicate;
    },
    setCapacityBytes(nextCapacityBytes) {
      capacityBytes = nextCapacityBytes;
    },
    getEntries: () => Object.fromEntries(entries),
    getStoredBytes: () => storedBytes,
    getWrittenBytes: () => writtenBytes,
  };
}
