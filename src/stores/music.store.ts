import { createStore, type StoreApi } from 'zustand/vanilla';
import { ignoreError } from '~/lib/ignore-error';
import type { MusicControl, MusicPlayback } from '~/types/music';
import type { AppLifecycle, Unsubscribe } from '~/types/platform';
import type { SettingsStore } from './settings.store';

interface MusicState {
  /** `off` while the setting is disabled or access has not been checked. */
  access: 'off' | 'granted' | 'denied';
  playback: MusicPlayback;
  isBarCollapsed: boolean;
  toggleBar: () => void;
  refreshMusic: () => void;
  setMusicEnabled: (musicEnabled: boolean) => void;
  playMusic: () => void;
  pauseMusic: () => void;
  skipTrack: () => void;
}

export type MusicStore = StoreApi<MusicState>;

interface MusicStoreDependencies {
  appLifecycle: AppLifecycle;
  musicControl: MusicControl;
  settings: SettingsStore;
}

/** No action waits for the music app, and a failed call leaves the last known state. */
export function createMusicStore({
  appLifecycle,
  musicControl,
  settings,
}: MusicStoreDependencies): MusicStore {
  return createStore<MusicState>((set, get) => {
    let unsubscribe: Unsubscribe | undefined;

    function isEnabled(): boolean {
      return settings.getState().settings.musicEnabled;
    }

    async function applyAccess(checkAccess: () => Promise<boolean>): Promise<void> {
      const hasAccess = isEnabled() && (await checkAccess());
      unsubscribe?.();
      unsubscribe = undefined;
      if (!isEnabled()) return set({ access: 'off' });
      if (!hasAccess) return set({ access: 'denied' });

      set({ access: 'granted' });
      unsubscribe = musicControl.onPlaybackChange((playback) => set({ playback }));
      set({ playback: await musicControl.getPlayback() });
    }

    function sendCommand(command: () => Promise<void>): void {
      if (get().access === 'granted') command().catch(ignoreError);
    }

    appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) get().refreshMusic();
    });

    return {
      access: 'off',
      playback: { title: null, isPlaying: false },
      isBarCollapsed: false,

      toggleBar: () => set({ isBarCollapsed: !get().isBarCollapsed }),

      refreshMusic() {
        applyAccess(musicControl.hasAccess).catch(ignoreError);
      },
      setMusicEnabled(musicEnabled) {
        settings.getState().updateSettings({ musicEnabled });
        applyAccess(musicControl.requestAccess).catch(ignoreError);
      },
      playMusic: () => sendCommand(musicControl.play),
      pauseMusic: () => sendCommand(musicControl.pause),
      skipTrack: () => sendCommand(musicControl.skipToNext),
    };
  });
}
