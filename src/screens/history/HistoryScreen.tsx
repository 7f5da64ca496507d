import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '~/components/Screen';
import { Button } from '~/components/ui/button';
import { Section } from '~/components/ui/section';
import { SwipeableCard } from '~/components/ui/swipeable-card';
import { Text } from '~/components/ui/text';
import { useConfirmation } from '~/components/ui/use-confirmation';
import { WorkoutSummary } from '~/components/WorkoutSummary';
import { MACHINE_NAMES } from '~/lib/format/labels';
import { HISTORY_LIMIT } from '~/lib/storage/history-limit';
import type { ScreenProps } from '~/navigation/routes';
import { useLifecycleStore, useHistoryStore } from '~/stores/store-hooks';
import { DELETE_CONFIRMATION } from '../delete-confirmation';
import { UnreadableWorkouts } from './components/UnreadableWorkouts';

const CLEAR_CONFIRMATION = {
  title: 'Clear older workouts?',
  description: 'Only your latest workout stays. The others are deleted for good.',
  confirmLabel: 'Clear',
};

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { workouts, deleteWorkouts, clearOlderWorkouts } = useHistoryStore((state) => state);
  const nowMs = useLifecycleStore((state) => state.nowMs);
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const listedWorkouts = workouts.slice(0, HISTORY_LIMIT);

  return (
    <Screen
      title="History"
      headerActions={
        workouts.length > 1 && (
          <Button
            variant="link"
            label="Clear older"
            onPress={() =>
              requestConfirmation({ ...CLEAR_CONFIRMATION, onConfirm: clearOlderWorkouts })
            }
          />
        )
      }
    >
      <UnreadableWorkouts />
      {workouts.length === 0 ? (
        <View className="flex-1 items-center justify-center gap-1 pb-20">
          <Text variant="heading">No workouts yet</Text>
          <Text className="text-center">Finish a ride, row or ski and it appears here.</Text>
        </View>
      ) : (
        <Section title={`${listedWorkouts.length} of ${HISTORY_LIMIT} saved`}>
          {listedWorkouts.map((workout, index) => (
            <SwipeableCard
              key={workout.id}
              actionLabel="Delete"
              onAction={() =>
                requestConfirmation({
                  ...DELETE_CONFIRMATION,
                  onConfirm: () => deleteWorkouts([workout.id]),
                })
              }
              onPress={() => navigation.navigate('Review', { workoutId: workout.id })}
            >
              <WorkoutSummary
                workout={workout}
                title={MACHINE_NAMES[workout.machine]}
                nowMs={nowMs}
              />
              {index === HISTORY_LIMIT - 1 && (
                <Text variant="caption" tone="warning">
                  Your next workout replaces this one. Export it to keep it.
                </Text>
              )}
            </SwipeableCard>
          ))}
          <Text className="pt-2 text-center">Your ten latest workouts stay on this phone.</Text>
        </Section>
      )}
      {confirmationDialog}
    </Screen>
  );
}
