import { createStore, type StoreApi } from 'zustand/vanilla';
import { analyzeWorkout, type WorkoutAnalysis } from '~/lib/analysis/analyze-workout';
import type { TrackRepository } from '~/lib/storage/track-repository';
import type { HistoryStore } from './history.store';

interface ReviewState {
  /** Null while no Review screen is open. */
  workoutId: string | null;
  /** `partial` means that some stored samples are corrupt or missing. */
  status: 'loading' | 'complete' | 'partial' | 'failed';
  analysis: WorkoutAnalysis | null;
  /** Loads and analyses the samples. Only the analysis, of bounded size, stays in memory. */
  openReview: (workoutId: string) => Promise<void>;
  closeReview: (workoutId: string) => void;
}

export type ReviewStore = StoreApi<ReviewState>;

export function createReviewStore(history: HistoryStore, tracks: TrackRepository): ReviewStore {
  return createStore<ReviewState>((set, get) => {
    function updateIfOpen(workoutId: string, changes: Partial<ReviewState>): void {
      if (get().workoutId === workoutId) set(changes);
    }

    return {
      workoutId: null,
      status: 'loading',
      analysis: null,

      async openReview(workoutId) {
        const workout = history.getState().findWorkout(workoutId);
        if (!workout) return;
        set({ workoutId, status: 'loading', analysis: null });
        try {
          const track = await tracks.loadTrack(workout);
          const isPartial = track.isPartial || track.samples.length < workout.activeSeconds;
          updateIfOpen(workoutId, {
            status: isPartial ? 'partial' : 'complete',
            analysis: await analyzeWorkout(workout, track),
          });
        } catch {
          updateIfOpen(workoutId, { status: 'failed' });
        }
      },

      closeReview(workoutId) {
        history.getState().dismissCompletionNotice(workoutId);
        updateIfOpen(workoutId, { workoutId: null, status: 'loading', analysis: null });
      },
    };
  });
}
