import { useEffect, useState, type ReactElement } from 'react';
import { BluetoothBanner, isBluetoothProblem } from '~/components/BluetoothBanner';
import { Screen } from '~/components/Screen';
import { Note } from '~/components/ui/note';
import { Section } from '~/components/ui/section';
import { useBluetoothStore, useSensorsStore } from '~/stores/store-hooks';
import { NearbySensors } from './components/NearbySensors';
import { PairedSensorRow } from './components/PairedSensorRow';
import { SensorDialog } from './components/SensorDialog';

export function SensorsScreen(): ReactElement {
  const { bluetoothState, scanStatus, startScan, stopScan, openSystemSettings } = useBluetoothStore(
    (state) => state,
  );
  const profiles = useSensorsStore((state) => state.profiles);
  const [editedSensorId, setEditedSensorId] = useState<string | null>(null);
  const editedProfile = profiles.find(({ id }) => id === editedSensorId);
  // The stored order changes with use, and the rows must not.
  const sortedProfiles = [...profiles].sort(
    (left, right) => left.kind.localeCompare(right.kind) || left.name.localeCompare(right.name),
  );

  useEffect(() => {
    void startScan();
    return stopScan;
  }, [startScan, stopScan]);

  return (
    <Screen title="Sensors">
      {isBluetoothProblem(bluetoothState) && (
        <BluetoothBanner problem={bluetoothState} onOpenSettings={openSystemSettings} />
      )}
      {scanStatus === 'locationOff' && (
        <BluetoothBanner problem={scanStatus} onOpenSettings={openSystemSettings} />
      )}
      {profiles.length > 0 && (
        <Section title="Paired" className="pb-3">
          {sortedProfiles.map((profile) => (
            <PairedSensorRow
              key={profile.id}
              profile={profile}
              onEdit={() => setEditedSensorId(profile.id)}
            />
          ))}
        </Section>
      )}
      {!isBluetoothProblem(bluetoothState) && <NearbySensors />}
      <Note>
        Can’t see your erg? Wake the monitor, press Connect (on older monitors: More Options, then
        Turn Wireless On), and close any other app that is using it.
      </Note>
      <Note>
        A heart-rate strap appears once you wear it. Sensors that only use ANT+ aren’t supported.
      </Note>
      {editedProfile && (
        <SensorDialog profile={editedProfile} onDismiss={() => setEditedSensorId(null)} />
      )}
    </Screen>
  );
}
