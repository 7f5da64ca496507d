import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import type { BluetoothState } from '~/types/bluetooth';
import { Banner } from './ui/banner';

const MESSAGES = {
  off: 'Bluetooth is off. Turn it on to connect.',
  denied: 'Zonewheel isn’t allowed to use Bluetooth.',
  unsupported: 'This device has no Bluetooth Low Energy.',
  locationOff: 'Android needs Location turned on to find sensors.',
};

type BluetoothProblem = keyof typeof MESSAGES;

export function isBluetoothProblem(
  state: BluetoothState,
): state is BluetoothState & BluetoothProblem {
  return state in MESSAGES;
}

interface BluetoothBannerProps {
  problem: BluetoothProblem;
  onOpenSettings: (problem: BluetoothProblem) => void;
}

export function BluetoothBanner({ problem, onOpenSettings }: BluetoothBannerProps): ReactElement {
  const action =
    problem === 'unsupported'
      ? undefined
      : { label: 'Open settings', onPress: () => onOpenSettings(problem) };

  return (
    <Banner tone="destructive" icon={BluetoothOff} message={MESSAGES[problem]} action={action} />
  );
}
