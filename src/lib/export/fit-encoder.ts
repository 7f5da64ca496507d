import type { ActivityMesg, FileIdMesg } from '@garmin/fitsdk';
import { calculateLaps } from '~/lib/analysis/laps';
import { getDurationSeconds } from '~/lib/recording/workout-summary';
import { processInBatches } from '~/lib/time/batches';
import type { ExportFile } from '~/types/export';
import type { Workout, WorkoutTrack } from '~/types/workout';
import { createExportFile } from './export-file';
import {
  createLapMessages,
  createRecordMessage,
  createSessionMessage,
  createTimerEvents,
} from './fit-messages';

const RECORDS_PER_BATCH = 100;

type MessageName = 'FILE_ID' | 'EVENT' | 'RECORD' | 'LAP' | 'SESSION' | 'ACTIVITY';

/**
 * Encodes a FIT activity file. Equal workouts give equal bytes, because servers detect duplicates
 * by hash. `onProgress` receives a share from 0 to 1 after each batch of records.
 */
export async function encodeFitFile(
  workout: Workout,
  track: WorkoutTrack,
  onProgress?: (share: number) => void,
): Promise<ExportFile> {
  // The SDK builds a large profile table when it loads, so it loads on first use.
  const { Encoder, Profile, Utils } = await import('@garmin/fitsdk');
  const MesgNum = Profile.MesgNum as Record<MessageName, number>;
  const encoder = new Encoder();
  const startDate = new Date(workout.startedAt);
  const endDate = new Date(workout.endedAt);
  const timerEvents = createTimerEvents(workout, track.markers);

  function writeTimerEventsUpTo(t: number): void {
    for (let event = timerEvents[0]; event && event.t <= t; event = timerEvents[0]) {
      encoder.onMesg(MesgNum.EVENT, event.message);
      timerEvents.shift();
    }
  }

  const fileId: FileIdMesg = {
    type: 'activity',
    manufacturer: 'development',
    product: 1,
    productName: 'Zonewheel',
    serialNumber: 1,
    timeCreated: startDate,
  };
  encoder.onMesg(MesgNum.FILE_ID, fileId);

  await processInBatches(track.samples, RECORDS_PER_BATCH, (batch, startIndex) => {
    for (const sample of batch) {
      writeTimerEventsUpTo(sample.t);
      encoder.onMesg(MesgNum.RECORD, createRecordMessage(startDate.getTime(), sample));
    }
    onProgress?.((startIndex + batch.length) / track.samples.length);
  });
  writeTimerEventsUpTo(Infinity);

  const laps = await calculateLaps(track, workout.thresholdAtStart);
  createLapMessages(workout, laps).forEach((lap) => encoder.onMesg(MesgNum.LAP, lap));
  encoder.onMesg(MesgNum.SESSION, createSessionMessage(workout, laps));

  const activity: ActivityMesg = {
    timestamp: endDate,
    localTimestamp: Utils.convertDateToDateTime(endDate) + workout.utcOffsetMinutes * 60,
    totalTimerTime: getDurationSeconds(workout),
    numSessions: 1,
    type: 'manual',
    event: 'activity',
    eventType: 'stop',
  };
  encoder.onMesg(MesgNum.ACTIVITY, activity);

  return createExportFile(workout, 'fit', encoder.close());
}
