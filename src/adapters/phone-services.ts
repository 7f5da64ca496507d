import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createHttpUploadService } from '~/lib/export/http-upload-service';
import { systemClock } from '~/lib/time/system-clock';
import type { Services } from '~/types/services';
import { createAppLifecycle } from './app-lifecycle';
import { createBlePlxTransport } from './ble/ble-plx-transport';
import { fileSharing } from './file-sharing';
import { healthStore } from './health/health-store';
import { musicControl } from './music-control';
import { createRecordingService } from './recording-service/recording-service';
import { secretStorage } from './secret-storage';
import { viewCapture } from './view-capture';

export function createPhoneServices(): Services {
  return {
    appLifecycle: createAppLifecycle(),
    bleTransport: createBlePlxTransport(),
    clock: systemClock,
    createUuid: randomUUID,
    fileSharing,
    healthStore,
    musicControl,
    recordingService: createRecordingService(),
    secretStorage,
    storage: AsyncStorage,
    uploadService: createHttpUploadService(systemClock, randomUUID),
    viewCapture,
  };
}
