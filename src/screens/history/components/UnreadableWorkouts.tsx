import type { ReactElement } from 'react';
import { Banner } from '~/components/ui/banner';
import { useConfirmation } from '~/components/ui/use-confirmation';
import { useHistoryStore } from '~/stores/store-hooks';

function formatWorkoutCount(count: number): string {
  return count === 1 ? '1 workout' : `${count} workouts`;
}

export function UnreadableWorkouts(): ReactElement {
  const { readFailedWorkoutIds, corruptWorkoutIds, retryFailedReads, deleteWorkouts } =
    useHistoryStore((state) => state);
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  function handleRemove(): void {
    requestConfirmation({
      title: 'Remove the damaged data?',
      description: 'Your other workouts stay as they are.',
      confirmLabel: 'Remove data',
      onConfirm: () => deleteWorkouts(corruptWorkoutIds),
    });
  }

  return (
    <>
      {readFailedWorkoutIds.length > 0 && (
        <Banner
          tone="destructive"
          message={`${formatWorkoutCount(readFailedWorkoutIds.length)} couldn’t be loaded.`}
          action={{ label: 'Retry', onPress: () => void retryFailedReads() }}
        />
      )}
      {corruptWorkoutIds.length > 0 && (
        <Banner
          tone="warning"
          message={`${formatWorkoutCount(corruptWorkoutIds.length)} can’t be opened because the data is damaged.`}
          action={{ label: 'Remove', onPress: handleRemove }}
        />
      )}
      {confirmationDialog}
    </>
  );
}
