import type { ReactElement } from 'react';
import { Badge } from '~/components/ui/badge';
import { Button } from '~/components/ui/button';
import { Card } from '~/components/ui/card';
import { Section } from '~/components/ui/section';
import { Skeleton } from '~/components/ui/skeleton';
import { StatusMessage } from '~/components/ui/status-message';
import { Text } from '~/components/ui/text';
import { useBluetoothStore, useSensorsStore } from '~/stores/store-hooks';
import { NearbySensorRow } from './NearbySensorRow';

const ROW_HEIGHT = 62;

export function NearbySensors(): ReactElement {
  const { scanStatus, discoveredSensors, startScan } = useBluetoothStore((state) => state);
  const profiles = useSensorsStore((state) => state.profiles);
  const unpairedSensors = discoveredSensors.filter(
    (sensor) => !profiles.some(({ id }) => id === sensor.id),
  );
  // `idle` lasts until Bluetooth has reported its state.
  const isSearching = scanStatus === 'searching' || scanStatus === 'idle';

  return (
    <Section
      title="Nearby"
      accessory={isSearching && <Badge label="Searching…" tone="primary" />}
      className="pb-2"
    >
      {unpairedSensors.map((sensor) => (
        <NearbySensorRow key={sensor.id} sensor={sensor} />
      ))}
      {scanStatus === 'timedOut' && unpairedSensors.length === 0 && (
        <Card className="py-5">
          <Text className="text-center">No new sensors found.</Text>
        </Card>
      )}
      {scanStatus === 'failed' && (
        <StatusMessage
          tone="destructive"
          message="The search couldn’t start. Wait half a minute, then try again."
        />
      )}
      {isSearching && unpairedSensors.length === 0 && <Skeleton height={ROW_HEIGHT} />}
      {isSearching ? (
        <Skeleton height={ROW_HEIGHT} />
      ) : (
        <Button variant="secondary" label="Search again" onPress={() => void startScan()} />
      )}
    </Section>
  );
}
