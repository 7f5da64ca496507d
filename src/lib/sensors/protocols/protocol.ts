/** The values of one packet, before range checks. */
export interface PacketValues {
  watts?: number;
  rate?: number;
  speedMps?: number;
  /** The device's own counter, which can start above zero and can reset. */
  totalDistanceM?: number;
  hr?: number;
}

export type PacketHandler = (bytes: Uint8Array, timeMs: number) => PacketValues;

/** Packet handlers by characteristic UUID. They share state for the lifetime of one link. */
export type Protocol = Record<string, PacketHandler>;

export const STOPPED_VALUES: PacketValues = { watts: 0, rate: 0, speedMps: 0 };
