import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Music from 'lucide-react-native/icons/music';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { Card } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { IconButton } from '~/components/ui/icon-button';
import { Text } from '~/components/ui/text';
import { useMusicStore } from '~/stores/store-hooks';

/** When collapsed, the bar is replaced by a button in LiveHeader. */
export function MusicBar(): ReactElement | null {
  const { access, playback, isBarCollapsed, toggleBar, playMusic, pauseMusic, skipTrack } =
    useMusicStore((state) => state);

  if (access !== 'granted' || isBarCollapsed) return null;
  return (
    <Card className="flex-row items-center gap-1 py-0 pr-0.5">
      <Icon as={Music} tone="accent" size={18} />
      <Text
        variant="row"
        tone={playback.title ? 'default' : 'secondary'}
        numberOfLines={1}
        className="flex-1 pl-2"
      >
        {playback.title ?? 'Nothing playing'}
      </Text>
      {playback.isPlaying ? (
        <IconButton icon={Pause} label="Pause music" onPress={pauseMusic} />
      ) : (
        <IconButton icon={Play} label="Play music" onPress={playMusic} />
      )}
      <IconButton icon={SkipForward} label="Next track" onPress={skipTrack} />
      <IconButton
        icon={ChevronDown}
        label="Hide music controls"
        tone="secondary"
        onPress={toggleBar}
      />
    </Card>
  );
}
