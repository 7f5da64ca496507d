import type { RecordingService } from '~/types/platform';

/** Implemented in recording-service.ios.ts and recording-service.android.ts. */
export declare function createRecordingService(): RecordingService;
