import type { ReactElement } from 'react';
import { Button } from '~/components/ui/button';
import { formatDuration } from '~/lib/format/measurements';
import { useRecordingSnapshot } from '~/stores/store-hooks';

interface ReturnToWorkoutButtonProps {
  onPress: () => void;
}

export function ReturnToWorkoutButton({ onPress }: ReturnToWorkoutButtonProps): ReactElement {
  const recording = useRecordingSnapshot();
  const progress =
    recording?.status === 'paused' ? 'paused' : formatDuration(recording?.elapsedSeconds ?? 0);

  return <Button size="large" label={`Back to workout · ${progress}`} onPress={onPress} />;
}
