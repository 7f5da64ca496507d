import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ZONES } from '~/types/machine';
import { zoneColors } from '../ui/palette';

interface ZoneStripProps {
  zoneSeconds: number[];
}

export function ZoneStrip({ zoneSeconds }: ZoneStripProps): ReactElement {
  const longestZone = zoneSeconds.indexOf(Math.max(...zoneSeconds)) + 1;

  return (
    <View
      role="img"
      aria-label={`Most time in zone ${longestZone}`}
      className="h-1 flex-row gap-0.5"
    >
      {ZONES.filter((zone) => zoneSeconds[zone - 1]).map((zone) => (
        <View
          key={zone}
          className="min-w-1 rounded-full"
          style={{ flex: zoneSeconds[zone - 1], backgroundColor: zoneColors[zone] }}
        />
      ))}
    </View>
  );
}
