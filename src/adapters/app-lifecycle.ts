import { AppState } from 'react-native';
import { createListeners } from '~/lib/listeners';
import type { AppLifecycle } from '~/types/platform';

export function createAppLifecycle(): AppLifecycle {
  const listeners = createListeners<[boolean]>();
  let isForeground = AppState.currentState !== 'background';

  AppState.addEventListener('change', (state) => {
    const wasForeground = isForeground;
    isForeground = state !== 'background';
    if (isForeground !== wasForeground) listeners.notify(isForeground);
  });

  return { isForeground: () => isForeground, onForegroundChange: listeners.add };
}
