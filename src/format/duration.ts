// A duration is rounded once, before it is split, so that no part can read 60.
import { SEC_PER_DAY, SEC_PER_HOUR, SEC_PER_MINUTE } from '@/astronomy/units';
import { formatCount } from './numbers';
import { splitSeconds, twoDigits } from './sexagesimal';

export function roundToUnit(durationSec: number, unitSec: number): number {
  return Math.round(durationSec / unitSec) * unitSec;
}

/** m:ss or h:mm:ss. */
export function formatDuration(durationSec: number): string {
  const { hours, minutes, seconds } = splitSeconds(Math.round(durationSec));
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

/** The two largest units, none finer than `finestSec`: "29 min 17 s", "26 min", "122 days 1 h". */
export function formatDurationInWords(durationSec: number, finestSec = 1): string {
  let unitSec = 1;
  if (durationSec >= SEC_PER_DAY) unitSec = SEC_PER_HOUR;
  else if (durationSec >= SEC_PER_HOUR) unitSec = SEC_PER_MINUTE;
  // A duration shorter than the finest unit would otherwise read as nothing.
  if (durationSec >= finestSec) unitSec = Math.max(unitSec, finestSec);

  const { hours, minutes, seconds } = splitSeconds(roundToUnit(durationSec, unitSec));
  const parts = [
    hours >= 24 && formatCount(Math.floor(hours / 24), 'day'),
    hours % 24 > 0 && `${hours % 24} h`,
    minutes > 0 && `${minutes} min`,
    seconds > 0 && `${seconds} s`,
  ];
  return parts.filter(Boolean).join(' ') || '0 s';
}

/** m:ss, with minutes that run past 59: "998:07". */
export function formatMinutes(durationSec: number): string {
  const wholeSec = Math.round(durationSec);
  return `${Math.floor(wholeSec / SEC_PER_MINUTE)}:${twoDigits(wholeSec % SEC_PER_MINUTE)}`;
}
