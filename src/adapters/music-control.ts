import type { MusicControl, MusicPlayback } from '~/types/music';
import { musicControlModule, type NativePlayback } from '../../modules/music-control';

function convertPlayback({ title, isPlaying }: NativePlayback): MusicPlayback {
  return { title: title || null, isPlaying };
}

export const musicControl: MusicControl = {
  hasAccess: () => musicControlModule.hasAccess(),
  requestAccess: () => musicControlModule.requestAccess(),
  getPlayback: async () => convertPlayback(await musicControlModule.getPlayback()),
  onPlaybackChange(listener) {
    const subscription = musicControlModule.addListener('onPlaybackChange', (playback) =>
      listener(convertPlayback(playback)),
    );
    return () => subscription.remove();
  },
  play: () => musicControlModule.play(),
  pause: () => musicControlModule.pause(),
  skipToNext: () => musicControlModule.skipToNext(),
};
