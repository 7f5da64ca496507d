import { createListeners } from '~/lib/listeners';
import type { MusicControl, MusicPlayback } from '~/types/music';

const TRACK_TITLES = ['Night Drive', 'Second Wind', 'Long Way Up'];

type MusicCommand = 'play' | 'pause' | 'skipToNext';
type CommandBehavior = 'succeed' | 'fail' | 'hang';

export interface FakeMusicControl extends MusicControl {
  commands: MusicCommand[];
  setAccess: (hasAccess: boolean) => void;
  setCommandBehavior: (behavior: CommandBehavior) => void;
}

export function createFakeMusicControl(): FakeMusicControl {
  const listeners = createListeners<[MusicPlayback]>();
  const commands: MusicCommand[] = [];
  let behavior: CommandBehavior = 'succeed';
  let hasAccess = true;
  let isPlaying = true;
  let trackIndex = 0;

  function readPlayback(): MusicPlayback {
    return { title: TRACK_TITLES[trackIndex % TRACK_TITLES.length] ?? null, isPlaying };
  }

  function runCommand(command: MusicCommand): Promise<void> {
    commands.push(command);
    if (behavior === 'hang') return new Promise(() => undefined);
    if (behavior === 'fail')
      return Promise.reject(new Error(`Simulated failure of command ${command}`));

    if (command === 'skipToNext') trackIndex += 1;
    else isPlaying = command === 'play';
    listeners.notify(readPlayback());
    return Promise.resolve();
  }

  return {
    commands,
    setAccess(nextHasAccess) {
      hasAccess = nextHasAccess;
    },
    setCommandBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    hasAccess: () => Promise.resolve(hasAccess),
    requestAccess: () => Promise.resolve(hasAccess),
    getPlayback: () => Promise.resolve(readPlayback()),
    onPlaybackChange: listeners.add,
    play: () => runCommand('play'),
    pause: () => runCommand('pause'),
    skipToNext: () => runCommand('skipToNext'),
  };
}
