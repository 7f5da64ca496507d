import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { Machine } from '~/types/machine';

export const MACHINE_ICONS: Record<Machine, LucideIcon> = {
  bike: Bike,
  row: Waves,
  ski: MountainSnow,
};
