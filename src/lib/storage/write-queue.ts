import pLimit from 'p-limit';
import { createListeners } from '~/lib/listeners';
import type { KeyValueStorage, Unsubscribe } from '~/types/platform';

interface PendingWrite {
  /** Null removes the key. */
  value: string | null;
  prerequisiteKeys: string[];
}

/**
 * Runs writes one at a time. A failed write stays in memory, visible to reads, until the next
 * successful write or `retryWrites` repeats it.
 */
export interface WriteQueue {
  /** The write is applied only after the pending writes of `prerequisiteKeys`. Null removes `key`. */
  enqueueWrite: (key: string, value: string | null, prerequisiteKeys?: string[]) => void;
  readValue: (key: string) => Promise<string | null>;
  /** Returns the stored keys and the keys with a pending write. */
  listKeys: () => Promise<string[]>;
  listPendingKeys: () => string[];
  /** Removes unreferenced keys in one call. Rejects on failure and is not retried. */
  removeKeys: (keys: string[]) => Promise<void>;
  retryWrites: () => Promise<void>;
  onFailureChange: (listener: (hasFailure: boolean) => void) => Unsubscribe;
}

export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const runExclusively = pLimit(1);
  const pendingWrites = new Map<string, PendingWrite>();
  const failedKeys = new Set<string>();
  const failureListeners = createListeners<[boolean]>();
  let hasReportedFailure = false;

  /** Resolves true when the pending write of `key`, if any, has reached storage. */
  async function applyWrite(key: string): Promise<boolean> {
    const write = pendingWrites.get(key);
    if (!write) return true;

    failedKeys.add(key);
    for (const prerequisiteKey of write.prerequisiteKeys) {
      if (!(await applyWrite(prerequisiteKey))) return false;
    }
    try {
      await (write.value === null ? storage.removeItem(key) : storage.setItem(key, write.value));
    } catch {
      return false;
    }
    failedKeys.delete(key);
    if (pendingWrites.get(key) === write) pendingWrites.delete(key);
    return true;
  }

  function reportFailureChange(): void {
    const hasFailure = failedKeys.size > 0;
    if (hasFailure === hasReportedFailure) return;
    hasReportedFailure = hasFailure;
    failureListeners.notify(hasFailure);
  }

  /** Stops at the first failure, so a failing disk costs a constant amount of work per write. */
  async function applyWriteAndBacklog(key: string): Promise<void> {
    if (await applyWrite(key)) {
      for (const failedKey of [...failedKeys]) {
        if (!(await applyWrite(failedKey))) break;
      }
    }
    reportFailureChange();
  }

  return {
    enqueueWrite(key, value, prerequisiteKeys = []) {
      pendingWrites.set(key, { value, prerequisiteKeys });
      void runExclusively(applyWriteAndBacklog, key);
    },
    async readValue(key) {
      const write = pendingWrites.get(key);
      return write ? write.value : storage.getItem(key);
    },
    listKeys: () =>
      runExclusively(async () => [
        ...new Set([...(await storage.getAllKeys()), ...pendingWrites.keys()]),
      ]),
    listPendingKeys: () => [...pendingWrites.keys()],
    removeKeys: (keys) =>
      runExclusively(() => {
        for (const key of keys) {
          pendingWrites.delete(key);
          failedKeys.delete(key);
        }
        return storage.multiRemove(keys);
      }),
    retryWrites: () =>
      runExclusively(async () => {
        for (const failedKey of [...failedKeys]) await applyWrite(failedKey);
        reportFailureChange();
      }),
    onFailureChange: failureListeners.add,
  };
}
