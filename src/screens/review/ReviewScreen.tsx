import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '~/components/Screen';
import { ConfirmDialog } from '~/components/ui/dialog';
import { IconButton } from '~/components/ui/icon-button';
import { useConfirmation } from '~/components/ui/use-confirmation';
import { formatStartDate } from '~/lib/format/dates';
import { MACHINE_NAMES } from '~/lib/format/labels';
import type { ScreenProps } from '~/navigation/routes';
import { CompletionBanner } from '~/screens/storage/CompletionBanner';
import { useHistoryStore, useReviewStore } from '~/stores/store-hooks';
import { DELETE_CONFIRMATION } from '../delete-confirmation';
import { ExportActions } from './components/ExportActions';
import { SharePictureButton } from './components/SharePictureButton';
import { TestResultCard } from './components/TestResultCard';
import { ThresholdOffer } from './components/ThresholdOffer';
import { WorkoutCharts } from './components/WorkoutCharts';
import { WorkoutStats } from './components/WorkoutStats';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactElement | null {
  const { workoutId } = route.params;
  const { completionNotice, keepWorkout, deleteWorkouts } = useHistoryStore((state) => state);
  const { analysis, openReview, closeReview } = useReviewStore((state) => state);
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const workout = useHistoryStore((state) => state.findWorkout(workoutId));

  useEffect(() => {
    void openReview(workoutId);
    return () => closeReview(workoutId);
  }, [workoutId, openReview, closeReview]);

  function handleDelete(): void {
    navigation.goBack();
    deleteWorkouts([workoutId]);
  }

  if (!workout) return null;
  return (
    <Screen
      title={`${MACHINE_NAMES[workout.machine]} · ${formatStartDate(workout, 'EEE d MMM, HH:mm')}`}
      headerActions={
        <IconButton
          icon={Trash}
          label="Delete workout"
          tone="destructive"
          className="-mr-2.5"
          onPress={() => requestConfirmation({ ...DELETE_CONFIRMATION, onConfirm: handleDelete })}
        />
      }
      footer={<SharePictureButton workout={workout} />}
    >
      {completionNotice?.workoutId === workoutId && (
        <CompletionBanner cause={completionNotice.cause} />
      )}
      <TestResultCard workout={workout} />
      <WorkoutStats workout={workout} analysis={analysis} />
      {analysis && <ThresholdOffer workout={workout} bestEfforts={analysis.bestEfforts} />}
      <WorkoutCharts workout={workout} />
      <ExportActions workout={workout} />
      {confirmationDialog}
      {!workout.isKept && (
        <ConfirmDialog
          title="Keep this workout?"
          description={
            workout.maxWatts === 0 ? 'It recorded no power.' : 'It lasted less than a minute.'
          }
          dismissLabel="Keep"
          confirmLabel="Discard"
          onDismiss={() => keepWorkout(workoutId)}
          onConfirm={handleDelete}
        />
      )}
    </Screen>
  );
}
