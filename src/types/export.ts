import type { Machine } from './machine';

export interface ExportFile {
  name: string;
  format: 'fit' | 'png';
  bytes: Uint8Array;
}

export interface FileSharing {
  /** Opens the share sheet. Resolves when it closes, whether or not the user shared the file. */
  shareFile: (file: ExportFile) => Promise<void>;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** `view` is a mounted host view whose layout size is `size` divided by the pixel ratio. */
  capturePng: (view: object, size: PixelSize) => Promise<Uint8Array>;
}

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

export type HealthStatus = HealthAccess | 'busy' | 'failed';

export interface HealthPayload {
  workoutId: string;
  machine: Machine;
  startMs: number;
  endMs: number;
  energyKcal: number | null;
  distanceM: number | null;
  heartRateSamples: { timeMs: number; bpm: number }[];
}

export interface HealthStore {
  /** Prompts when the user has not granted access. */
  requestAccess: () => Promise<HealthAccess>;
  /**
   * Never prompts. Resolves `granted` once the workout is stored, and rejects on a failure.
   * Saving the same `workoutId` again replaces the earlier copy.
   */
  save: (payload: HealthPayload) => Promise<HealthAccess>;
}

export const AUTH_SCHEMES = ['bearer', 'basic', 'header'] as const;
export type AuthScheme = (typeof AUTH_SCHEMES)[number];

export interface UploadDestination {
  url: string;
  /** Empty when the server needs no authentication; the other two fields are then unused. */
  accessKey: string;
  authScheme: AuthScheme;
  /** The user name for `basic`, the header name for `header`. */
  authName: string;
}

export interface UploadSummary {
  title: string;
  description: string;
}

/** `message` is shown to the user. */
export type UploadResult = { state: 'done' } | { state: 'pending' | 'failed'; message: string };

export interface UploadService {
  /** Never rejects. */
  upload: (
    fitFile: ExportFile,
    summary: UploadSummary,
    destination: UploadDestination,
  ) => Promise<UploadResult>;
}
