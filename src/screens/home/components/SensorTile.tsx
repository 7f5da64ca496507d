import { useNavigation } from '@react-navigation/native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { isBluetoothProblem } from '~/components/BluetoothBanner';
import { CONNECTION_BADGES } from '~/components/connection-badges';
import type { BadgeProps } from '~/components/ui/badge';
import { PressableCard } from '~/components/ui/card';
import { RowContent } from '~/components/ui/list-row';
import { mergeClasses } from '~/components/ui/merge-classes';
import { MACHINE_NAMES } from '~/lib/format/labels';
import { findPreferredProfile } from '~/lib/sensors/sensor-profiles';
import type { Navigation } from '~/navigation/routes';
import { useBluetoothStore, useSensorsStore } from '~/stores/store-hooks';
import type { Machine } from '~/types/machine';
import type { SensorKind } from '~/types/sensor';

interface SensorTileProps {
  kind: SensorKind;
  machine: Machine;
  isStacked: boolean;
}

export function SensorTile({ kind, machine, isStacked }: SensorTileProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  const isPaired = useSensorsStore(
    (state) => findPreferredProfile(state.profiles, kind, machine) !== undefined,
  );
  const status = useSensorsStore((state) => state.connections[kind].status);
  const reconnectSensors = useSensorsStore((state) => state.reconnectSensors);
  const bluetoothState = useBluetoothStore((state) => state.bluetoothState);

  function describeState(): BadgeProps {
    if (!isPaired) return { label: 'Tap to pair', tone: 'secondary' };
    return isBluetoothProblem(bluetoothState)
      ? { label: 'No Bluetooth', tone: 'destructive' }
      : CONNECTION_BADGES[status];
  }

  function handlePress(): void {
    reconnectSensors();
    navigation.navigate('Sensors');
  }

  const { label, tone } = describeState();
  return (
    <PressableCard
      className={mergeClasses('justify-center py-2.5 pr-1', !isStacked && 'flex-1')}
      accessibilityHint="Opens Sensors"
      onPress={handlePress}
    >
      <RowContent
        icon={kind === 'erg' ? Bluetooth : HeartPulse}
        iconTone={tone}
        title={kind === 'erg' ? `${MACHINE_NAMES[machine]} erg` : 'Heart rate'}
        detail={label}
        detailTone={tone}
      />
    </PressableCard>
  );
}
