import { format } from 'date-fns/format';
import { DAYS_PER_YEAR, MS_PER_DAY, MS_PER_SEC, SEC_PER_MINUTE } from '@/astronomy/units';
import { formatDurationInWords } from './duration';
import { formatLocalDate, formatLocalTime } from './earthTime';
import { formatCount, formatFixed } from './numbers';

/** In the device's time zone: "13 Oct 2020, 16:26 UTC-7". */
export function formatZonedInstant(utcMs: number, clock24: boolean): string {
  const zone = format(utcMs, 'O').replace('GMT', 'UTC').replace(/\+0$/, '');
  return `${formatLocalDate(utcMs)}, ${formatLocalTime(utcMs, clock24)} ${zone}`;
}

function formatSpan(spanMs: number): string {
  const spanDays = spanMs / MS_PER_DAY;
  if (spanDays >= 1000) return `${formatFixed(spanDays / DAYS_PER_YEAR, 1)} years`;
  if (spanDays >= 3) return formatCount(Math.round(spanDays), 'day');
  return formatDurationInWords(spanMs / MS_PER_SEC, SEC_PER_MINUTE);
}

/** "42 days ahead", "3 h 5 min ago". */
export function formatTravelOffset(viewUtcMs: number, nowUtcMs: number): string {
  return `${formatSpan(Math.abs(viewUtcMs - nowUtcMs))} ${viewUtcMs < nowUtcMs ? 'ago' : 'ahead'}`;
}
