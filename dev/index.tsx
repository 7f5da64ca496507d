import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createAppLifecycle } from '~/adapters/app-lifecycle';
import { fileSharing } from '~/adapters/file-sharing';
import { viewCapture } from '~/adapters/view-capture';
import { registerApp } from '~/register-app';
import type { Services } from '~/types/services';
import { createFakeHealthStore } from '../test/fakes/fake-health-store';
import { createFakeMusicControl } from '../test/fakes/fake-music-control';
import { createFakeRecordingService } from '../test/fakes/fake-recording-service';
import { browserServices } from './browser-services';
import { createFakeUploadService } from './fake-upload-service';
import { DevFrame } from './panel/DevFrame';
import { generateWorkout, listSamplePlans, storeWorkout } from './sample-history';
import { SIMULATED_DEVICES } from './simulator/simulated-devices';
import { createSimulatedTransport } from './simulator/simulated-transport';
import { startSimulator } from './simulator/simulator';
import { createSkippableClock } from './simulator/skippable-clock';

const clock = createSkippableClock();
const services = {
  appLifecycle: createAppLifecycle(),
  bleTransport: createSimulatedTransport(clock, SIMULATED_DEVICES),
  clock,
  createUuid: randomUUID,
  healthStore: createFakeHealthStore(),
  musicControl: createFakeMusicControl(),
  recordingService: createFakeRecordingService(),
  secretStorage: AsyncStorage,
  storage: AsyncStorage,
  uploadService: createFakeUploadService(),
  ...(Platform.OS === 'web' ? browserServices : { fileSharing, viewCapture }),
} satisfies Services;

const simulator = startSimulator(services.bleTransport, clock);
simulator.subscribe(({ uploadBehavior, hasPermissions }) => {
  services.uploadService.setBehavior(uploadBehavior);
  services.healthStore.setAccess(hasPermissions ? 'granted' : 'denied');
  services.musicControl.setAccess(hasPermissions);
});

const stores = registerApp(services, ({ children }) => (
  <DevFrame simulator={simulator} onLoadSampleHistory={() => void loadSampleHistory()}>
    {children}
  </DevFrame>
));

async function loadSampleHistory(): Promise<void> {
  for (const plan of listSamplePlans(clock.getTimeMs(), randomUUID)) {
    const generated = await generateWorkout(plan);
    await storeWorkout(AsyncStorage, generated);
    stores.history.getState().addWorkout(generated.workout);
  }
}
