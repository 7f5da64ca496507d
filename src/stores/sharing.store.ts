import { createStore, type StoreApi } from 'zustand/vanilla';
import { createExportFile, PICTURE_SIZE } from '~/lib/export/export-file';
import { encodeFitFile } from '~/lib/export/fit-encoder';
import type { TrackRepository } from '~/lib/storage/track-repository';
import type { ExportFile, FileSharing, ViewCapture } from '~/types/export';
import type { Workout } from '~/types/workout';

interface ShareJob {
  workoutId: string;
  format: ExportFile['format'];
  status: 'busy' | 'done' | 'failed';
  /** A whole number from 0 to 100. */
  progressPercent: number;
}

interface SharingState {
  /** The latest job. One runs at a time, because Android rejects a second share sheet. */
  job: ShareJob | null;
  shareFitFile: (workout: Workout) => Promise<void>;
  /** `view` is the mounted recap card. */
  sharePicture: (workout: Workout, view: object) => Promise<void>;
}

export type SharingStore = StoreApi<SharingState>;

interface SharingStoreDependencies {
  fileSharing: FileSharing;
  tracks: TrackRepository;
  viewCapture: ViewCapture;
}

export function createSharingStore({
  fileSharing,
  tracks,
  viewCapture,
}: SharingStoreDependencies): SharingStore {
  return createStore<SharingState>((set, get) => {
    async function runJob(
      workoutId: string,
      format: ExportFile['format'],
      createFile: () => Promise<ExportFile>,
    ): Promise<void> {
      if (get().job?.status === 'busy') return;
      const job: ShareJob = { workoutId, format, status: 'busy', progressPercent: 0 };
      set({ job });
      try {
        await fileSharing.shareFile(await createFile());
        set({ job: { ...job, status: 'done' } });
      } catch {
        set({ job: { ...job, status: 'failed' } });
      }
    }

    function reportProgress(share: number): void {
      const { job } = get();
      const progressPercent = Math.floor(share * 100);
      if (job && job.progressPercent !== progressPercent) set({ job: { ...job, progressPercent } });
    }

    return {
      job: null,
      shareFitFile: (workout) =>
        runJob(workout.id, 'fit', async () =>
          encodeFitFile(workout, await tracks.loadTrack(workout), reportProgress),
        ),
      sharePicture: (workout, view) =>
        runJob(workout.id, 'png', async () =>
          createExportFile(workout, 'png', await viewCapture.capturePng(view, PICTURE_SIZE)),
        ),
    };
  });
}
