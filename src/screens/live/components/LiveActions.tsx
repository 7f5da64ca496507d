import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/ui/button';
import { ConfirmDialog } from '~/components/ui/dialog';
import { canBeginTest, hasTestFailed } from '~/lib/recording/threshold-test';
import { useRecordingStore } from '~/stores/store-hooks';
import type { LiveProps } from '../live-props';

export function LiveActions({ recording: { status, test }, isDense }: LiveProps): ReactElement {
  const pauseWorkout = useRecordingStore((state) => state.pauseWorkout);
  const resumeWorkout = useRecordingStore((state) => state.resumeWorkout);
  const finishWorkout = useRecordingStore((state) => state.finishWorkout);
  const beginTest = useRecordingStore((state) => state.beginTest);
  const [isConfirmingPause, setIsConfirmingPause] = useState(false);
  const wouldPauseEndTest = test?.phase === 'running' && !hasTestFailed(test);
  const hasTestButton = test !== null && canBeginTest(test);
  const buttonProps = { size: isDense ? 'default' : 'large', className: 'flex-1 px-1' } as const;

  // Closes the dialog if the test ends while it is open.
  if (isConfirmingPause && !wouldPauseEndTest) setIsConfirmingPause(false);

  return (
    <View className="flex-row gap-2">
      {/* Leftmost, so that the second tap of a double tap cannot press Finish. */}
      {hasTestButton && (
        <Button
          {...buttonProps}
          label={test.phase === 'warmUp' ? 'Start test' : 'Restart test'}
          onPress={beginTest}
        />
      )}
      {status === 'paused' ? (
        <Button
          {...buttonProps}
          variant="secondary"
          tone="success"
          icon={Play}
          label="Resume"
          onPress={resumeWorkout}
        />
      ) : (
        <Button
          {...buttonProps}
          variant="secondary"
          icon={Pause}
          label="Pause"
          disabled={status === 'waiting'}
          onPress={wouldPauseEndTest ? () => setIsConfirmingPause(true) : pauseWorkout}
        />
      )}
      <Button
        {...buttonProps}
        variant={hasTestButton ? 'secondary' : 'primary'}
        icon={Flag}
        label="Finish"
        onPress={finishWorkout}
      />
      {isConfirmingPause && (
        <ConfirmDialog
          title="Pause and end the test?"
          description="A paused test can’t set your threshold. The workout itself is kept."
          dismissLabel="Keep going"
          confirmLabel="End test"
          onDismiss={() => setIsConfirmingPause(false)}
          onConfirm={pauseWorkout}
        />
      )}
    </View>
  );
}
