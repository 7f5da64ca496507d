import type { ExportFile, FileSharing } from '~/types/export';
import type { Services } from '~/types/services';
import { createFakeUploadService, type FakeUploadService } from '../../dev/fake-upload-service';
import { SIMULATED_DEVICES } from '../../dev/simulator/simulated-devices';
import {
  createSimulatedTransport,
  type SimulatedDevice,
  type SimulatedTransport,
} from '../../dev/simulator/simulated-transport';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeHealthStore, type FakeHealthStore } from './fake-health-store';
import { createFakeMusicControl, type FakeMusicControl } from './fake-music-control';
import { createFakeRecordingService, type FakeRecordingService } from './fake-recording-service';
import { createFakeStorage, type FakeStorage } from './fake-storage';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  bleTransport: SimulatedTransport;
  clock: FakeClock;
  fileSharing: FileSharing & { sharedFiles: ExportFile[] };
  healthStore: FakeHealthStore;
  musicControl: FakeMusicControl;
  recordingService: FakeRecordingService;
  secretStorage: FakeStorage;
  storage: FakeStorage;
  uploadService: FakeUploadService;
}

export interface FakeServicesOptions {
  devices?: SimulatedDevice[];
  storedEntries?: Record<string, string>;
  startMs?: number;
}

let uuidCount = 0;

function createSequentialUuid(): string {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

export function createFakeServices({
  devices = SIMULATED_DEVICES,
  storedEntries,
  startMs,
}: FakeServicesOptions = {}): FakeServices {
  const clock = createFakeClock(startMs);
  const sharedFiles: ExportFile[] = [];

  return {
    appLifecycle: createFakeAppLifecycle(),
    bleTransport: createSimulatedTransport(clock, devices),
    clock,
    createUuid: createSequentialUuid,
    fileSharing: {
      sharedFiles,
      shareFile(file) {
        sharedFiles.push(file);
        return Promise.resolve();
      },
    },
    healthStore: createFakeHealthStore(),
    musicControl: createFakeMusicControl(),
    recordingService: createFakeRecordingService(),
    secretStorage: createFakeStorage(),
    storage: createFakeStorage(storedEntries),
    uploadService: createFakeUploadService(),
    viewCapture: { capturePng: () => Promise.resolve(Uint8Array.from(PNG_SIGNATURE)) },
  };
}
