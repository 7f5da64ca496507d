import type { Unsubscribe } from '~/types/platform';

interface Listeners<Args extends unknown[]> {
  add: (listener: (...args: Args) => void) => Unsubscribe;
  notify: (...args: Args) => void;
}

export function createListeners<Args extends unknown[]>(): Listeners<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notify: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
}
