import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BackButton } from '~/components/BackButton';
import { Badge, type BadgeProps } from '~/components/ui/badge';
import { IconButton } from '~/components/ui/icon-button';
import { Metric } from '~/components/ui/metric';
import { Text } from '~/components/ui/text';
import { MACHINE_NAMES } from '~/lib/format/labels';
import { formatDuration } from '~/lib/format/measurements';
import type { Recording } from '~/lib/recording/recording-state';
import { useMusicStore } from '~/stores/store-hooks';
import type { LiveProps } from '../live-props';

const STATUS_BADGES: Record<Recording['status'], BadgeProps> = {
  waiting: { label: 'Waiting', tone: 'primary' },
  recording: { label: 'Recording', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
  completed: { label: 'Finished', tone: 'secondary' },
};

export function LiveHeader({ recording, isDense }: LiveProps): ReactElement {
  const hasMusicButton = useMusicStore(
    (state) => state.access === 'granted' && state.isBarCollapsed,
  );
  const toggleMusicBar = useMusicStore((state) => state.toggleBar);
  return (
    <View className="flex-row items-center">
      <BackButton />
      <View className="flex-1 flex-row items-center gap-2.5">
        <Text variant="title" role="heading">
          {MACHINE_NAMES[recording.machine]}
        </Text>
        <Badge {...STATUS_BADGES[recording.status]} />
      </View>
      {hasMusicButton && (
        <IconButton
          icon={Music}
          label="Show music controls"
          tone="accent"
          onPress={toggleMusicBar}
        />
      )}
      <Metric value={formatDuration(recording.elapsedSeconds)} size={isDense ? 30 : 32} />
    </View>
  );
}
