import { getCurrentZoneRange, type Recording } from '~/lib/recording/recording-state';
import type { RecordingNotification } from '~/types/platform';
import { MACHINE_NAMES } from './labels';
import { formatDuration } from './measurements';

function formatTitle(recording: Recording): string {
  const { watts } = recording.display;
  const range = getCurrentZoneRange(recording);
  if (recording.status === 'paused') return 'Paused';
  if (watts === null) return 'Waiting for your erg';
  return range ? `Zone ${range.zone} · ${watts} W` : `${watts} W`;
}

export function formatRecordingNotification(recording: Recording): RecordingNotification {
  return {
    title: formatTitle(recording),
    text: `${MACHINE_NAMES[recording.machine]} · ${formatDuration(recording.elapsedSeconds)}`,
  };
}
