import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/ui/text';
import { formatZone } from '~/lib/format/zones';
import { getCurrentZoneRange, type Recording } from '~/lib/recording/recording-state';
import { WattsFigure } from './WattsFigure';
import { ZoneFill } from './ZoneFill';

interface CompactZoneCardProps {
  recording: Recording;
}

export function CompactZoneCard({ recording }: CompactZoneCardProps): ReactElement {
  const zone = getCurrentZoneRange(recording)?.zone;
  const tone = zone ? 'inverse' : 'default';

  return (
    <View className="flex-1 overflow-hidden rounded-xl">
      <ZoneFill zone={zone} />
      <Text variant="title" tone={tone} className="px-3 pt-1">
        {formatZone(zone)}
      </Text>
      <WattsFigure watts={recording.display.watts} tone={tone} />
    </View>
  );
}
