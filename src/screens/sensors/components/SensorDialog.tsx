import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MachineSelector } from '~/components/MachineSelector';
import { Button } from '~/components/ui/button';
import { Dialog } from '~/components/ui/dialog';
import { useSensorsStore } from '~/stores/store-hooks';
import type { SensorKind, SensorProfile } from '~/types/sensor';

const DESCRIPTIONS: Record<SensorKind, string> = {
  erg: 'This erg connects whenever you select its machine.',
  hr: 'This sensor connects with every machine.',
};

interface SensorDialogProps {
  profile: SensorProfile;
  onDismiss: () => void;
}

export function SensorDialog({ profile, onDismiss }: SensorDialogProps): ReactElement {
  const { connections, bindSensor, connectSensor, forgetSensor } = useSensorsStore(
    (state) => state,
  );
  const isLocked = useSensorsStore((state) => state.isLocked(profile.kind));
  const { sensorId, status } = connections[profile.kind];
  const canConnect = !isLocked && !(sensorId === profile.id && status === 'connected');

  function handleConnect(): void {
    connectSensor(profile);
    onDismiss();
  }

  function handleForget(): void {
    forgetSensor(profile);
    onDismiss();
  }

  return (
    <Dialog
      title={profile.name}
      description={
        isLocked
          ? 'Finish your workout before you change or forget an erg.'
          : DESCRIPTIONS[profile.kind]
      }
      onDismiss={onDismiss}
    >
      {profile.machine && (
        <MachineSelector
          value={profile.machine}
          onChange={(machine) => bindSensor(profile, machine)}
          disabled={isLocked}
        />
      )}
      <View className="gap-2">
        {canConnect && <Button label="Connect" onPress={handleConnect} />}
        <View className="flex-row gap-2">
          <Button variant="secondary" label="Done" onPress={onDismiss} className="flex-1" />
          <Button
            variant="destructive"
            label="Forget"
            onPress={handleForget}
            disabled={isLocked}
            className="flex-1"
          />
        </View>
      </View>
    </Dialog>
  );
}
