import Check from 'lucide-react-native/icons/check';
import FileDown from 'lucide-react-native/icons/file-down';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HealthProblem } from '~/components/HealthProblem';
import { Button } from '~/components/ui/button';
import { ProgressBar } from '~/components/ui/progress-bar';
import { StatusMessage } from '~/components/ui/status-message';
import { useHealthStore, useSettingsStore, useSharingStore } from '~/stores/store-hooks';
import type { Workout } from '~/types/workout';
import { UploadAction } from './UploadAction';

interface ExportActionsProps {
  workout: Workout;
}

export function ExportActions({ workout }: ExportActionsProps): ReactElement {
  const { job, shareFitFile } = useSharingStore((state) => state);
  const healthStatus = useHealthStore((state) => state.statusByWorkoutId[workout.id]);
  const saveToHealth = useHealthStore((state) => state.saveToHealth);
  const isUploadEnabled = useSettingsStore((state) => state.settings.uploadBetaEnabled);
  const fitJob = job?.workoutId === workout.id && job.format === 'fit' ? job : null;

  function getHealthLabel(): string {
    if (workout.healthSaved) return 'Saved to Health';
    if (healthStatus === 'denied') return 'Health access off';
    return healthStatus === 'busy' ? 'Saving…' : 'Save to Health';
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          icon={fitJob?.status === 'done' ? Check : FileDown}
          label={fitJob?.status === 'busy' ? 'Exporting…' : 'Export FIT'}
          disabled={job?.status === 'busy'}
          onPress={() => void shareFitFile(workout)}
          className="min-h-12 flex-1"
        />
        <Button
          variant="secondary"
          tone={workout.healthSaved ? 'success' : 'default'}
          icon={workout.healthSaved ? Check : Heart}
          label={getHealthLabel()}
          disabled={workout.healthSaved || healthStatus === 'busy'}
          onPress={() => void saveToHealth(workout)}
          className="min-h-12 flex-1 opacity-100"
        />
      </View>
      {fitJob?.status === 'busy' && (
        <ProgressBar label="Export progress" percent={fitJob.progressPercent} />
      )}
      {fitJob?.status === 'failed' && (
        <StatusMessage tone="destructive" message="The FIT file couldn’t be exported. Try again." />
      )}
      <HealthProblem status={healthStatus} />
      {isUploadEnabled && <UploadAction workout={workout} />}
    </View>
  );
}
