import { format } from 'date-fns/format';
import { nextAlignments, type PlanetId } from '@/astronomy';
import { DAYS_PER_YEAR, MS_PER_DAY, MS_PER_SEC, SEC_PER_MINUTE } from '@/astronomy/units';
import { formatDurationInWords } from './duration';
import { formatLocalDate, formatLocalTime } from './earthTime';
import { formatCount, formatFixed } from './numbers';
import { ALIGNMENT_NAMES } from './orbit';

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

/** "Not live · 42 days ahead", or "Not live · Opposition" at an alignment of `planet`. */
export function formatTravelStatus(
  planet: PlanetId,
  travelUtcMs: number | null,
  nowUtcMs: number,
): string {
  if (travelUtcMs === null) return 'Live · time on Earth';
  const [alignment] = nextAlignments(planet, travelUtcMs - 1);
  if (alignment?.utcMs === travelUtcMs) return `Not live · ${ALIGNMENT_NAMES[alignment.kind]}`;
  const span = formatSpan(Math.abs(travelUtcMs - nowUtcMs));
  return `Not live · ${span} ${travelUtcMs < nowUtcMs ? 'ago' : 'ahead'}`;
}
