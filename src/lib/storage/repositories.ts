import type { Machine, ThresholdEntry } from '~/types/machine';
import type { SensorProfile } from '~/types/sensor';
import type { AppSettings } from '~/types/settings';
import { appSettingsSchema, sensorProfilesSchema, thresholdHistorySchema } from './schemas';
import { createTrackRepository, type TrackRepository } from './track-repository';
import { createValueRepository, type ValueRepository } from './value-repository';
import { createWorkoutRepository, type WorkoutRepository } from './workout-repository';
import type { WriteQueue } from './write-queue';

export interface Repositories {
  appSettings: ValueRepository<AppSettings>;
  sensorProfiles: ValueRepository<SensorProfile[]>;
  thresholds: Record<Machine, ValueRepository<ThresholdEntry[]>>;
  workouts: WorkoutRepository;
  tracks: TrackRepository;
}

export function createRepositories(queue: WriteQueue): Repositories {
  return {
    appSettings: createValueRepository(queue, 'settings', appSettingsSchema),
    sensorProfiles: createValueRepository(queue, 'sensors', sensorProfilesSchema),
    thresholds: {
      bike: createValueRepository(queue, 'thresholds/bike', thresholdHistorySchema),
      row: createValueRepository(queue, 'thresholds/row', thresholdHistorySchema),
      ski: createValueRepository(queue, 'thresholds/ski', thresholdHistorySchema),
    },
    workouts: createWorkoutRepository(queue),
    tracks: createTrackRepository(queue),
  };
}
