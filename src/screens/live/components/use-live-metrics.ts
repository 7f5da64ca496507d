import { RATE_LABELS } from '~/lib/format/labels';
import {
  formatPace,
  formatQuantity,
  formatSpeed,
  type FormattedValue,
} from '~/lib/format/measurements';
import type { Recording } from '~/lib/recording/recording-state';
import { useSensorsStore, useSettingsStore } from '~/stores/store-hooks';

interface LiveMetrics {
  rate: FormattedValue;
  /** Speed on a bike, pace on a rower or ski erg. */
  speed: FormattedValue;
  /** Null while the workout has no heart-rate source. */
  hr: FormattedValue | null;
}

export function useLiveMetrics({ machine, display, totals }: Recording): LiveMetrics {
  const speedUnit = useSettingsStore((state) => state.settings.speedUnit);
  const isStrapConnected = useSensorsStore((state) => state.connections.hr.status === 'connected');
  // After a dropout the tile stays, so that the layout does not shift.
  const hasHeartRate = isStrapConnected || display.hr !== null || totals.hr.count > 0;

  return {
    rate: formatQuantity(display.rate, RATE_LABELS[machine].unit),
    speed:
      machine === 'bike' ? formatSpeed(display.speedMps, speedUnit) : formatPace(display.speedMps),
    hr: hasHeartRate ? formatQuantity(display.hr, '') : null,
  };
}
