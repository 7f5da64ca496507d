import type { Unsubscribe } from './platform';

export interface MusicPlayback {
  /** Null when the music app has no current track. */
  title: string | null;
  isPlaying: boolean;
}

/** The system music app. Any promise may reject or never settle. */
export interface MusicControl {
  /** Never prompts. */
  hasAccess: () => Promise<boolean>;
  /**
   * Shows the system prompt where one is available. Otherwise opens the system settings page and
   * resolves false; callers check `hasAccess` again on foregrounding.
   */
  requestAccess: () => Promise<boolean>;
  getPlayback: () => Promise<MusicPlayback>;
  /** Requires access. */
  onPlaybackChange: (listener: (playback: MusicPlayback) => void) => Unsubscribe;
  play: () => Promise<void>;
  pause: () => Promise<void>;
  skipToNext: () => Promise<void>;
}
