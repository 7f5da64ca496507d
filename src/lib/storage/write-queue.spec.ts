import { flushPromises } from '../../../test/fakes/fake-clock';
import { createFakeStorage } from '../../../test/fakes/fake-storage';
import { createWriteQueue } from './write-queue';

async function createQueueWithFailedWrite() {
  const storage = createFakeStorage({ old: 'stored' });
  const queue = createWriteQueue(storage);
  storage.failWhen((operation, key) => operation === 'write' && key === 'new');
  queue.enqueueWrite('new', 'first');
  await flushPromises();
  return { storage, queue };
}

it('serves a failed write to readers', async () => {
  const { queue } = await createQueueWithFailedWrite();

  expect(await queue.readValue('new')).toBe('first');
});

it('repeats a failed write after the next successful one', async () => {
  const { storage, queue } = await createQueueWithFailedWrite();
  storage.failWhen(() => false);

  queue.enqueueWrite('other', 'value');
  await flushPromises();

  expect(storage.getEntries().new).toBe('first');
});

it('retries only the latest value of a key', async () => {
  const { storage, queue } = await createQueueWithFailedWrite();
  queue.enqueueWrite('new', 'second');
  await flushPromises();
  storage.failWhen(() => false);

  await queue.retryWrites();

  expect(storage.getEntries().new).toBe('second');
});

it('applies an independent removal while a write is failing', async () => {
  const { storage, queue } = await createQueueWithFailedWrite();

  queue.enqueueWrite('old', null);
  await flushPromises();

  expect(storage.getEntries()).toEqual({});
});

it('defers a removal whose prerequisite is failing', async () => {
  const { storage, queue } = await createQueueWithFailedWrite();

  queue.enqueueWrite('old', null, ['new']);
  await flushPromises();

  expect(storage.getEntries()).toEqual({ old: 'stored' });
});
