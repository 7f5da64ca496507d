import type { Machine } from './machine';

export const SENSOR_KINDS = ['erg', 'hr'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

export interface SensorProfile {
  /** Peripheral id: a MAC address on Android, a UUID on iOS. */
  id: string;
  kind: SensorKind;
  name: string;
  /** Null for a heart-rate sensor. */
  machine: Machine | null;
  lastConnectedAt: string;
  autoReconnect: boolean;
}

/**
 * - `connecting`: the sensor has not been connected since it was requested.
 * - `reconnecting`: the link was lost, or the erg is silent, and retries are running.
 * - `standby`: the retry period has ended and one low-power request is pending.
 */
export type ConnectionStatus =
  'disconnected' | 'connecting' | 'connected' | 'reconnecting' | 'standby';

export interface SensorConnection {
  /** Null when `status` is `disconnected`. */
  sensorId: string | null;
  status: ConnectionStatus;
}

export interface DiscoveredSensor {
  id: string;
  kind: SensorKind;
  name: string;
  /** The machine that the advertisement suggests. */
  machine: Machine | null;
  /** Null for a device that the system has already connected. */
  signal: 'strong' | 'fair' | 'weak' | null;
}

/** The range-checked values of one packet. An omitted field is absent, not zero. */
export interface SensorReading {
  kind: SensorKind;
  timeMs: number;
  /** Non-negative integer. */
  watts?: number;
  /** Cadence on a bike, stroke rate on a rower or ski erg, per minute. */
  rate?: number;
  speedMps?: number;
  /** Non-negative distance since the previous reading; omitted when the erg cannot give one. */
  distanceDeltaM?: number;
  hr?: number;
}
