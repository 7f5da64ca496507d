import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { WorkoutHeader } from '~/types/workout';

/** Returns a date whose local fields are the start time in the time zone where it was recorded. */
function getLocalStartDate({ startedAt, utcOffsetMinutes }: WorkoutHeader): Date {
  return parseISO(addMinutes(startedAt, utcOffsetMinutes).toISOString().replace('Z', ''));
}

/** `pattern` is a date-fns format string. */
export function formatStartDate(workout: WorkoutHeader, pattern: string): string {
  return format(getLocalStartDate(workout), pattern);
}

/** Formats as "4 Jan", with the year when it is not the current one. */
export function formatShortDate(date: Date | string, nowMs: number): string {
  return format(date, isSameYear(date, nowMs) ? 'd MMM' : 'd MMM yyyy');
}

export function formatWorkoutDay(workout: WorkoutHeader, nowMs: number): string {
  const date = getLocalStartDate(workout);
  const ageDays = differenceInCalendarDays(nowMs, date);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return `${format(date, 'EEE')} ${formatShortDate(date, nowMs)}`;
}
