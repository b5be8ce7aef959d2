// Instants on the user's own calendar and clock, unless given as a date that keeps another zone.
import { format } from 'date-fns/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ClockPrecision } from './clock';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function formatLocalTime(
  instant: number | Date,
  clock24: boolean,
  precision: ClockPrecision = 'minutes',
): string {
  const seconds = precision === 'seconds' ? ':ss' : '';
  return format(instant, clock24 ? `HH:mm${seconds}` : `h:mm${seconds} a`);
}

export function formatLocalDate(instant: number | Date): string {
  return format(instant, 'd MMM yyyy');
}

/** "Today", "Tomorrow" or the date. */
export function formatLocalDay(utcMs: number, nowMs: number): string {
  return NEAR_DAYS[differenceInCalendarDays(utcMs, nowMs)] ?? formatLocalDate(utcMs);
}
