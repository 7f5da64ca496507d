import type { BleLink } from '~/types/bluetooth';
import type { Clock } from '~/types/platform';
import type { SensorKind } from '~/types/sensor';
import type { MachineBinding } from './protocols/pm5';
import type { PacketValues } from './protocols/protocol';
import { selectProtocols } from './protocols/select-protocols';
import { applyValueRanges } from './value-ranges';

const FIELDS = ['watts', 'rate', 'speedMps', 'totalDistanceM', 'hr'] as const;

interface LinkReaderOptions {
  kind: SensorKind;
  clock: Clock;
  binding: MachineBinding;
  onValues: (values: PacketValues, timeMs: number) => void;
}

/**
 * Subscribes to each supported characteristic of `link`. A field has one source: the protocol with
 * the highest priority that has sent it.
 */
export function subscribeToLink(
  link: BleLink,
  { kind, clock, binding, onValues }: LinkReaderOptions,
): void {
  const sourceIndexByField: Partial<Record<keyof PacketValues, number>> = {};

  function selectOwnedFields(values: PacketValues, protocolIndex: number): PacketValues {
    const ownedValues: PacketValues = {};
    for (const field of FIELDS) {
      if (values[field] !== undefined && protocolIndex <= (sourceIndexByField[field] ?? Infinity)) {
        sourceIndexByField[field] = protocolIndex;
        ownedValues[field] = values[field];
      }
    }
    return ownedValues;
  }

  selectProtocols(kind, link.characteristicUuids, binding).forEach((protocol, protocolIndex) => {
    for (const [uuid, handlePacket] of Object.entries(protocol)) {
      if (!link.characteristicUuids.includes(uuid)) continue;
      link.subscribe(uuid, (bytes) => {
        const timeMs = clock.getTimeMs();
        const values = applyValueRanges(handlePacket(bytes, timeMs), binding.getMachine());
        onValues(selectOwnedFields(values, protocolIndex), timeMs);
      });
    }
  });
}
