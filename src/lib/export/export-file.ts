import { formatStartDate } from '~/lib/format/dates';
import type { ExportFile, PixelSize } from '~/types/export';
import type { Workout } from '~/types/workout';

export const PICTURE_SIZE: PixelSize = { width: 1080, height: 1350 };

export function createExportFile(
  workout: Workout,
  format: ExportFile['format'],
  bytes: Uint8Array,
): ExportFile {
  return { name: `workout-${formatStartDate(workout, 'yyyyMMdd-HHmm')}.${format}`, format, bytes };
}
