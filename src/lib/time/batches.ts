/** Lets touches, frames and sensor packets run in the middle of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Passes `items` to `processBatch` in slices of `batchSize`, and yields between the slices. */
export async function processInBatches<Item>(
  items: Item[],
  batchSize: number,
  processBatch: (batch: Item[], startIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await yieldToEventLoop();
    processBatch(items.slice(startIndex, startIndex + batchSize), startIndex);
  }
}

/** Returns a function that counts processed items, and yields whenever they reach `batchSize`. */
export function createPeriodicYield(batchSize: number): (itemCount: number) => Promise<void> {
  let pendingCount = 0;
  return async (itemCount) => {
    pendingCount += itemCount;
    if (pendingCount < batchSize) return;
    pendingCount = 0;
    await yieldToEventLoop();
  };
}
