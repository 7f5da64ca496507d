import type { Recording } from '~/lib/recording/recording-state';

export interface LiveProps {
  recording: Recording;
  /** Selects smaller numbers and less padding, for a small window. */
  isDense: boolean;
}
