import { parseValue, serializeValue, type Schema } from './stored-value';
import type { WriteQueue } from './write-queue';

export interface ValueRepository<Value> {
  /** Resolves null when the value is absent or corrupt. Rejects when the read fails. */
  loadValue: () => Promise<Value | null>;
  saveValue: (value: Value) => void;
  /** Whether storage holds a value that `loadValue` could not parse. */
  isCorrupt: () => boolean;
  removeCorruptValue: () => void;
}

export function createValueRepository<Value>(
  queue: WriteQueue,
  key: string,
  schema: Schema<Value>,
): ValueRepository<Value> {
  let isCorrupt = false;

  return {
    async loadValue() {
      const text = await queue.readValue(key);
      const value = parseValue(text, schema);
      isCorrupt = text !== null && value === null;
      return value;
    },
    saveValue(value) {
      isCorrupt = false;
      queue.enqueueWrite(key, serializeValue(value));
    },
    isCorrupt: () => isCorrupt,
    removeCorruptValue() {
      if (isCorrupt) queue.enqueueWrite(key, null);
      isCorrupt = false;
    },
  };
}
