import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MISSING_VALUE } from '~/lib/format/measurements';
import { formatPaceRange, formatWattsRange } from '~/lib/format/zones';
import { calculateZoneTable, ZONE_NAMES } from '~/lib/zones/zone-table';
import { ZONES, type MachineSettings } from '~/types/machine';
import { Card } from './ui/card';
import { Text } from './ui/text';
import { ZoneChip } from './ZoneChip';

interface ZoneTableCardProps {
  settings: Pick<MachineSettings, 'machine' | 'thresholdWatts'>;
}

export function ZoneTableCard({
  settings: { machine, thresholdWatts },
}: ZoneTableCardProps): ReactElement {
  const zoneTable = calculateZoneTable(thresholdWatts);
  const hasPace = zoneTable !== null && machine !== 'bike';

  return (
    <Card className="gap-[7px]">
      {ZONES.map((zone) => (
        <View key={zone} accessible className="flex-row flex-wrap items-center justify-end gap-x-2">
          <ZoneChip zone={zone} />
          <Text variant="row" className="grow">
            {ZONE_NAMES[zone]}
          </Text>
          {hasPace && <Text isTabular>{formatPaceRange(zoneTable[zone], machine)}</Text>}
          <Text variant="strong" isTabular className="min-w-[78px] text-right">
            {zoneTable ? formatWattsRange(zoneTable[zone]) : MISSING_VALUE}
            {zoneTable && <Text variant="caption"> W</Text>}
          </Text>
        </View>
      ))}
      {hasPace && (
        <Text variant="caption" className="text-right">
          Pace is per 500 m
        </Text>
      )}
    </Card>
  );
}
