import { solarDaySec, stretchedSecondSec, type PlanetId } from '@/astronomy';
import { SEC_PER_MINUTE } from '@/astronomy/units';
import { faceSecondsPerDay, type ClockFace, type HourMode } from '@/models/hourMode';
import { formatDurationInWords, roundToUnit } from './duration';
import { formatFixed, MINUS } from './numbers';
import { splitSeconds, twoDigits } from './sexagesimal';

/** A day count carries about a microsecond of rounding, which must not cost a whole second. */
const ROUNDING_ALLOWANCE_SEC = 1e-5;

export const HOUR_MODE_NAMES: Record<HourMode, string> = {
  stretched: 'Stretched hours',
  earthSecond: 'Earth seconds',
};

export type ClockPrecision = 'seconds' | 'minutes';

export interface ClockText {
  digits: string;
  period: 'AM' | 'PM' | null;
}

export function clockText(
  stretchedHours: number,
  face: ClockFace,
  precision: ClockPrecision = 'seconds',
): ClockText {
  const secondsPerDay = faceSecondsPerDay(face.planet, face.hourMode);
  const wholeSec = Math.floor((stretchedHours / 24) * secondsPerDay + ROUNDING_ALLOWANCE_SEC);
  const { hours, minutes, seconds } = splitSeconds(
    Math.min(wholeSec, Math.ceil(secondsPerDay) - 1),
  );
  const rest = `:${twoDigits(minutes)}${precision === 'seconds' ? `:${twoDigits(seconds)}` : ''}`;

  // AM and PM only make sense of a day that has 24 hours.
  const has24Hours = face.hourMode === 'stretched' || face.planet === 'earth';
  return face.clock24 || !has24Hours
    ? { digits: twoDigits(hours) + rest, period: null }
    : { digits: (hours % 12 || 12) + rest, period: hours < 12 ? 'AM' : 'PM' };
}

export function formatClock(
  stretchedHours: number,
  face: ClockFace,
  precision: ClockPrecision = 'seconds',
): string {
  const { digits, period } = clockText(stretchedHours, face, precision);
  return period ? `${digits} ${period}` : digits;
}

/** Where an Earth-second face rolls over: 24:39 on Mars. */
export function formatDayLength(planet: PlanetId): string {
  const { hours, minutes } = splitSeconds(Math.floor(solarDaySec(planet)));
  return `${hours}:${twoDigits(minutes)}`;
}

/** In Earth seconds: 0.414, 1.0275, 175.94. */
export function formatStretchedSecond(planet: PlanetId): string {
  const lengthSec = stretchedSecondSec(planet);
  return String(Number(lengthSec.toPrecision(lengthSec < 1 ? 3 : 5)));
}

/** Capped at .9999, so that the whole number changes with the clock's midnight and not before. */
export function formatDayCount(dayCount: number): string {
  return formatFixed(Math.min(dayCount, Math.floor(dayCount) + 0.9999), 4);
}

/** In the face's units, as ±h:mm and in words. */
export function formatEquationOfTime(
  stretchedHours: number,
  face: ClockFace,
): { figure: string; words: string } {
  const gapSec = (Math.abs(stretchedHours) / 24) * faceSecondsPerDay(face.planet, face.hourMode);
  const sign = stretchedHours < 0 ? MINUS : '+';
  const { hours, minutes } = splitSeconds(roundToUnit(gapSec, SEC_PER_MINUTE));
  return {
    figure: `${hours || minutes ? sign : ''}${hours}:${twoDigits(minutes)}`,
    words: `${Math.round(gapSec) ? sign : ''}${formatDurationInWords(gapSec)}`,
  };
}

/** A mark on the dial, with minutes only where they matter: "18", "6 PM", "18:29", "3166". */
export function formatDialHour(stretchedHours: number, face: ClockFace): string {
  return formatClock(stretchedHours, face, 'minutes').replace(/^0|:00|(\d{3}):\d\d/g, '$1');
}
