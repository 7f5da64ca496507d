import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { MACHINE_ICONS } from '~/components/machine-icons';
import type { SensorProfile } from '~/types/sensor';

export function getSensorIcon({
  kind,
  machine,
}: Pick<SensorProfile, 'kind' | 'machine'>): LucideIcon {
  if (kind === 'hr') return HeartPulse;
  return machine ? MACHINE_ICONS[machine] : Gauge;
}
