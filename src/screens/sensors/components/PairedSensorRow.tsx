import type { ReactElement } from 'react';
import { CONNECTION_BADGES } from '~/components/connection-badges';
import { Badge } from '~/components/ui/badge';
import { RowContent } from '~/components/ui/list-row';
import { SwipeableCard } from '~/components/ui/swipeable-card';
import { formatShortDate } from '~/lib/format/dates';
import { MACHINE_NAMES } from '~/lib/format/labels';
import { useLifecycleStore, useSensorsStore } from '~/stores/store-hooks';
import type { SensorProfile } from '~/types/sensor';
import { getSensorIcon } from './sensor-icon';

interface PairedSensorRowProps {
  profile: SensorProfile;
  onEdit: () => void;
}

export function PairedSensorRow({ profile, onEdit }: PairedSensorRowProps): ReactElement {
  const connection = useSensorsStore((state) => state.connections[profile.kind]);
  const isLocked = useSensorsStore((state) => state.isLocked(profile.kind));
  const forgetSensor = useSensorsStore((state) => state.forgetSensor);
  const nowMs = useLifecycleStore((state) => state.nowMs);
  const isInUse = connection.sensorId === profile.id;
  const usage = profile.machine ? MACHINE_NAMES[profile.machine] : 'Heart rate';

  return (
    // The dialog explains why a locked erg cannot be forgotten.
    <SwipeableCard
      actionLabel="Forget"
      onAction={isLocked ? onEdit : () => forgetSensor(profile)}
      onPress={onEdit}
    >
      <RowContent
        icon={getSensorIcon(profile)}
        title={profile.name}
        detail={
          isInUse
            ? usage
            : `${usage} · last used ${formatShortDate(profile.lastConnectedAt, nowMs)}`
        }
      >
        {isInUse && <Badge {...CONNECTION_BADGES[connection.status]} />}
      </RowContent>
    </SwipeableCard>
  );
}
