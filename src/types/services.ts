import type { BleTransport } from './bluetooth';
import type { FileSharing, HealthStore, UploadService, ViewCapture } from './export';
import type { MusicControl } from './music';
import type {
  AppLifecycle,
  Clock,
  KeyValueStorage,
  RecordingService,
  SecretStorage,
} from './platform';

/** Everything outside the JavaScript runtime. Each entry point supplies its own set. */
export interface Services {
  appLifecycle: AppLifecycle;
  bleTransport: BleTransport;
  clock: Clock;
  createUuid: () => string;
  fileSharing: FileSharing;
  healthStore: HealthStore;
  musicControl: MusicControl;
  recordingService: RecordingService;
  secretStorage: SecretStorage;
  storage: KeyValueStorage;
  uploadService: UploadService;
  viewCapture: ViewCapture;
}
