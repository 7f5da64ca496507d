import type { Marker, WorkoutHeader, WorkoutTrack } from '~/types/workout';
import { decodeSample, encodeSample, sampleChunkSchema, type SampleTuple } from './sample-tuple';
import { markerChunkSchema } from './schemas';
import { parseValue, serializeValue, type Schema } from './stored-value';
import { getChunkKey, selectChunkKeys, type ChunkType } from './workout-keys';
import type { WriteQueue } from './write-queue';

/** An append rewrites the last chunk, so these sizes bound the bytes written in one second. */
const CHUNK_CAPACITY: Record<ChunkType, number> = { samples: 200, markers: 10 };

export interface LoadedTrack extends WorkoutTrack {
  /** True when a corrupt chunk was skipped. */
  isPartial: boolean;
}

type TrackWriter = (entries: WorkoutTrack) => void;

export interface TrackRepository {
  /** Returns a function that appends to the track of a new workout. */
  createTrackWriter: (workoutId: string) => TrackWriter;
  /** Rejects when a read fails. */
  loadTrack: (workout: WorkoutHeader) => Promise<LoadedTrack>;
}

export function createTrackRepository(queue: WriteQueue): TrackRepository {
  function createChunkWriter<Entry>(
    type: ChunkType,
    workoutId: string,
  ): (entries: Entry[]) => void {
    let chunk: Entry[] = [];
    let chunkIndex = 0;
    return (entries) => {
      entries.forEach((entry, index) => {
        chunk.push(entry);
        const isFull = chunk.length === CHUNK_CAPACITY[type];
        if (isFull || index === entries.length - 1) {
          queue.enqueueWrite(getChunkKey(type, workoutId, chunkIndex), serializeValue(chunk));
        }
        if (isFull) {
          chunk = [];
          chunkIndex += 1;
        }
      });
    };
  }

  return {
    createTrackWriter(workoutId) {
      const appendSamples = createChunkWriter<SampleTuple>('samples', workoutId);
      const appendMarkers = createChunkWriter<Marker>('markers', workoutId);
      return ({ samples, markers }) => {
        appendMarkers(markers);
        appendSamples(samples.map(encodeSample));
      };
    },

    async loadTrack(workout) {
      const keys = await queue.listKeys();
      const track: LoadedTrack = { samples: [], markers: [], isPartial: false };

      // Chunks are read one at a time, so the UI runs between them.
      async function readChunks<Entry>(
        type: ChunkType,
        schema: Schema<Entry[]>,
        onEntry: (entry: Entry) => void,
      ): Promise<void> {
        for (const key of selectChunkKeys(keys, type, workout.id)) {
          const chunk = parseValue(await queue.readValue(key), schema);
          if (chunk) chunk.forEach(onEntry);
          else track.isPartial = true;
        }
      }

      await readChunks('samples', sampleChunkSchema, (tuple) =>
        track.samples.push(decodeSample(tuple, workout)),
      );
      await readChunks('markers', markerChunkSchema, (marker) => track.markers.push(marker));
      return track;
    },
  };
}
