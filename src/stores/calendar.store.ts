import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppLifecycle, Clock } from '~/types/platform';

interface CalendarState {
  /** The time of the last launch or foregrounding: the reference for "Today" and "Yesterday". */
  nowMs: number;
}

export type CalendarStore = StoreApi<CalendarState>;

export function createCalendarStore(appLifecycle: AppLifecycle, clock: Clock): CalendarStore {
  return createStore<CalendarState>((set) => {
    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) set({ nowMs: clock.getTimeMs() });
    });
    return { nowMs: clock.getTimeMs() };
  });
}
