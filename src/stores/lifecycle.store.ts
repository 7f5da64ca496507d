import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppLifecycle, Clock } from '~/types/platform';

interface LifecycleState {
  isForeground: boolean;
  /** The time of the launch or the last foreground change: the reference for "Today". */
  nowMs: number;
}

export type LifecycleStore = StoreApi<LifecycleState>;

export function createLifecycleStore(appLifecycle: AppLifecycle, clock: Clock): LifecycleStore {
  function readState(): LifecycleState {
    return { isForeground: appLifecycle.isForeground(), nowMs: clock.getTimeMs() };
  }

  const store = createStore(readState);
  appLifecycle.onForegroundChange(() => store.setState(readState()));
  return store;
}
