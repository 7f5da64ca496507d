import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalLow from 'lucide-react-native/icons/signal-low';
import type { ReactElement } from 'react';
import { Badge } from '~/components/ui/badge';
import { PressableCard } from '~/components/ui/card';
import { Icon } from '~/components/ui/icon';
import { RowContent } from '~/components/ui/list-row';
import { StatusMessage } from '~/components/ui/status-message';
import { Text } from '~/components/ui/text';
import type { PairingFailure } from '~/lib/sensors/pairing';
import { useSensorsStore } from '~/stores/store-hooks';
import type { DiscoveredSensor } from '~/types/sensor';
import { getSensorIcon } from './sensor-icon';

const SIGNAL_STYLES = {
  strong: { label: 'Strong', icon: Signal, tone: 'success' },
  fair: { label: 'Fair', icon: SignalHigh, tone: 'warning' },
  weak: { label: 'Weak', icon: SignalLow, tone: 'destructive' },
} as const;

const FAILURE_MESSAGES: Record<PairingFailure, string> = {
  unreachable: 'Couldn’t connect. Wake it, move closer and close any other app that is using it.',
  noData: 'It connected but sent nothing. Keep the erg moving while you pair it.',
  noPower: 'This device doesn’t report watts, so it can’t be used as an erg.',
  noHeartRate: 'This device doesn’t share heart rate over Bluetooth.',
  cancelled: 'Pairing was interrupted.',
};

interface NearbySensorRowProps {
  sensor: DiscoveredSensor;
}

export function NearbySensorRow({ sensor }: NearbySensorRowProps): ReactElement {
  const pairing = useSensorsStore((state) => state.pairing);
  const pairSensor = useSensorsStore((state) => state.pairSensor);
  const isLocked = useSensorsStore((state) => state.isLocked(sensor.kind));
  const ownPairing = pairing?.sensor.id === sensor.id ? pairing : null;
  const isConnecting = ownPairing?.failure === null;
  const signalStyle = sensor.signal && SIGNAL_STYLES[sensor.signal];

  function getHint(): string {
    if (isLocked) return 'pair after your workout';
    if (isConnecting) return sensor.kind === 'erg' ? 'keep it moving' : 'keep it on';
    return ownPairing ? 'tap to try again' : 'tap to pair';
  }

  return (
    <PressableCard
      className="gap-2"
      disabled={isLocked || pairing?.failure === null}
      onPress={() => void pairSensor(sensor)}
    >
      <RowContent
        icon={getSensorIcon(sensor)}
        title={sensor.name}
        detail={`${sensor.kind === 'erg' ? 'Erg' : 'Heart rate'} · ${getHint()}`}
      >
        {isConnecting && <Badge label="Connecting…" tone="primary" />}
        {!isConnecting && signalStyle && (
          <>
            <Text aria-label={`${signalStyle.label} signal`}>{signalStyle.label}</Text>
            <Icon as={signalStyle.icon} tone={signalStyle.tone} size={18} />
          </>
        )}
      </RowContent>
      {ownPairing?.failure && (
        <StatusMessage tone="destructive" message={FAILURE_MESSAGES[ownPairing.failure]} />
      )}
    </PressableCard>
  );
}
