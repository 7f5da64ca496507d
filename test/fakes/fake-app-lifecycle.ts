import { createListeners } from '~/lib/listeners';
import type { AppLifecycle } from '~/types/platform';

export interface FakeAppLifecycle extends AppLifecycle {
  setForeground: (isForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = createListeners<[boolean]>();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    onForegroundChange: listeners.add,
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      listeners.notify(isForeground);
    },
  };
}
