import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Zone } from '~/types/machine';
import { zoneColors } from './ui/palette';
import { Text } from './ui/text';

interface ZoneChipProps {
  zone: Zone;
}

export function ZoneChip({ zone }: ZoneChipProps): ReactElement {
  return (
    <View
      className="min-h-[22px] min-w-[22px] items-center justify-center rounded-md px-1"
      style={{ backgroundColor: zoneColors[zone] }}
    >
      <Text variant="strong" tone="inverse" isTabular aria-label={`Zone ${zone}`}>
        {zone}
      </Text>
    </View>
  );
}
