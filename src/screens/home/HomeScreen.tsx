import History from 'lucide-react-native/icons/history';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Logo } from '~/components/Logo';
import { MachineSelector } from '~/components/MachineSelector';
import { Screen } from '~/components/Screen';
import { ThresholdCard } from '~/components/ThresholdCard';
import { Button } from '~/components/ui/button';
import { PressableCard } from '~/components/ui/card';
import { IconButton } from '~/components/ui/icon-button';
import { WorkoutSummary } from '~/components/WorkoutSummary';
import { ZoneTableCard } from '~/components/ZoneTableCard';
import type { ScreenProps } from '~/navigation/routes';
import { useLifecycleStore, useHistoryStore, useRecordingStore } from '~/stores/store-hooks';
import type { Machine } from '~/types/machine';
import { SENSOR_KINDS } from '~/types/sensor';
import { useSelectedMachine } from '../use-selected-machine';
import { HomeNotices } from './components/HomeNotices';
import { ReturnToWorkoutButton } from './components/ReturnToWorkoutButton';
import { SensorTile } from './components/SensorTile';

/** Below this width, in points at the default text size, the sensor tiles are stacked. */
const TILE_ROW_MIN_WIDTH = 320;

const START_LABELS: Record<Machine, string> = {
  bike: 'Start ride',
  row: 'Start row',
  ski: 'Start ski',
};

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { machineSettings, selectMachine, isWorkoutActive } = useSelectedMachine();
  const startWorkout = useRecordingStore((state) => state.startWorkout);
  const lastWorkout = useHistoryStore((state) => state.workouts[0]);
  const nowMs = useLifecycleStore((state) => state.nowMs);
  const { width, fontScale } = useWindowDimensions();
  const areTilesStacked = width / fontScale < TILE_ROW_MIN_WIDTH;
  const { machine } = machineSettings;

  function handleStart(): void {
    startWorkout();
    navigation.navigate('Live');
  }

  return (
    <Screen
      title="Zonewheel"
      leading={
        <View aria-hidden className="pr-3">
          <Logo size={26} />
        </View>
      }
      headerActions={
        <>
          <IconButton
            icon={History}
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
            className="-mr-2.5 ml-2"
          />
        </>
      }
      footer={
        isWorkoutActive ? (
          <ReturnToWorkoutButton onPress={() => navigation.navigate('Live')} />
        ) : (
          <Button size="large" icon={Play} label={START_LABELS[machine]} onPress={handleStart} />
        )
      }
    >
      <HomeNotices />
      <MachineSelector value={machine} onChange={selectMachine} disabled={isWorkoutActive} />
      <ThresholdCard
        settings={machineSettings}
        nowMs={nowMs}
        onPress={() => navigation.navigate('Zones')}
      />
      <View className={areTilesStacked ? 'gap-2' : 'flex-row gap-2'}>
        {SENSOR_KINDS.map((kind) => (
          <SensorTile key={kind} kind={kind} machine={machine} isStacked={areTilesStacked} />
        ))}
      </View>
      <ZoneTableCard settings={machineSettings} />
      {lastWorkout && (
        <PressableCard
          className="gap-2.5"
          onPress={() => navigation.navigate('Review', { workoutId: lastWorkout.id })}
        >
          <WorkoutSummary workout={lastWorkout} title="Last workout" nowMs={nowMs} />
        </PressableCard>
      )}
    </Screen>
  );
}
