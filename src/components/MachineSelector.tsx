import type { ReactElement } from 'react';
import { MACHINE_NAMES } from '~/lib/format/labels';
import { MACHINES, type Machine } from '~/types/machine';
import { MACHINE_ICONS } from './machine-icons';
import { OptionSelector } from './ui/option-selector';

const OPTIONS = MACHINES.map((machine) => ({
  value: machine,
  label: MACHINE_NAMES[machine],
  icon: MACHINE_ICONS[machine],
}));

interface MachineSelectorProps {
  value: Machine;
  onChange: (machine: Machine) => void;
  disabled?: boolean;
}

export function MachineSelector(props: MachineSelectorProps): ReactElement {
  return <OptionSelector label="Machine" options={OPTIONS} {...props} />;
}
