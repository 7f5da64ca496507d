import { HEART_RATE_TIMEOUT_MS, READING_TIMEOUT_MS } from '~/lib/sensors/sensor-timeouts';
import type { SensorKind, SensorReading } from '~/types/sensor';

interface TimedValue {
  value: number;
  timeMs: number;
}

/** The latest value of each field. Packets can carry any subset, so each has its own timestamp. */
export interface HeldValues {
  watts?: TimedValue;
  rate?: TimedValue;
  speedMps?: TimedValue;
  relayedHr?: TimedValue;
  strapHr?: TimedValue;
}

export interface Measurement {
  watts: number | null;
  rate: number | null;
  speedMps: number | null;
  hr: number | null;
}

export function holdReading(held: HeldValues, reading: SensorReading): HeldValues {
  function selectLatest(
    value: number | undefined,
    previous: TimedValue | undefined,
  ): TimedValue | undefined {
    return value === undefined ? previous : { value, timeMs: reading.timeMs };
  }

  if (reading.kind === 'hr') return { ...held, strapHr: selectLatest(reading.hr, held.strapHr) };
  return {
    watts: selectLatest(reading.watts, held.watts),
    rate: selectLatest(reading.rate, held.rate),
    speedMps: selectLatest(reading.speedMps, held.speedMps),
    relayedHr: selectLatest(reading.hr, held.relayedHr),
    strapHr: held.strapHr,
  };
}

export function clearSensorValues(held: HeldValues, kind: SensorKind): HeldValues {
  return kind === 'erg' ? { strapHr: held.strapHr } : { ...held, strapHr: undefined };
}

/** Returns the values that have not expired at `timeMs`. */
export function readMeasurement(held: HeldValues, timeMs: number): Measurement {
  function readValue(timed: TimedValue | undefined, timeoutMs: number): number | null {
    return timed && timeMs - timed.timeMs <= timeoutMs ? timed.value : null;
  }

  const rate = readValue(held.rate, READING_TIMEOUT_MS);
  return {
    watts: readValue(held.watts, READING_TIMEOUT_MS),
    rate: rate === null ? null : Math.round(rate),
    speedMps: readValue(held.speedMps, READING_TIMEOUT_MS),
    hr:
      readValue(held.strapHr, HEART_RATE_TIMEOUT_MS) ??
      readValue(held.relayedHr, HEART_RATE_TIMEOUT_MS),
  };
}
