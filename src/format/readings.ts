// The Clock's readings as text.
import { marsYear, type PlanetId, type SolarReading } from '@/astronomy';
import type { ClockFace } from '@/models/hourMode';
import {
  formatClock,
  formatDayCount,
  formatDayLength,
  formatEquationOfTime,
  formatStretchedSecond,
} from './clock';
import { formatLocalDate, formatLocalDay, formatLocalTime } from './earthTime';
import { formatSolarLongitude, seasonName } from './season';

export const READING_IDS = [
  'true-time',
  'equation-of-time',
  'solar-longitude',
  'day-count',
  'day-length',
  'next-noon',
] as const;

export type ReadingId = (typeof READING_IDS)[number];

export interface ReadingText {
  label: string;
  prefix?: string;
  figure: string;
  detail: string;
}

export interface ClockMoment {
  face: ClockFace;
  utcMs: number;
  isLive: boolean;
  reading: SolarReading;
  noonUtcMs: number;
}

const PARTS_OF_DAY = [
  [5, 'Night'],
  [6.5, 'Dawn'],
  [11.5, 'Morning'],
  [12.5, 'Midday'],
  [17.5, 'Afternoon'],
  [19, 'Dusk'],
  [22, 'Evening'],
] as const;

export function partOfDay(trueHours: number): string {
  return PARTS_OF_DAY.find(([untilHours]) => trueHours < untilHours)?.[1] ?? 'Night';
}

function dayCountWords(planet: PlanetId, utcMs: number): Omit<ReadingText, 'figure'> {
  if (planet === 'mars') return { label: 'Mars Sol Date', detail: `Mars Year ${marsYear(utcMs)}` };
  if (planet === 'earth') return { label: 'Modified JD', detail: 'Days from 1858' };
  return { label: 'Sol count', detail: 'From J2000' };
}

export function readingTexts({
  face,
  utcMs,
  isLive,
  reading,
  noonUtcMs,
}: ClockMoment): Record<ReadingId, ReadingText> {
  const equation = formatEquationOfTime(reading.equationOfTimeHours, face);
  return {
    'true-time': {
      label: 'True solar',
      figure: formatClock(reading.trueHours, face),
      detail: partOfDay(reading.trueHours),
    },
    'equation-of-time': { label: 'Eq. of time', figure: equation.figure, detail: equation.words },
    'solar-longitude': {
      label: 'Season',
      prefix: 'Ls ',
      figure: formatSolarLongitude(reading.solarLongitudeDeg),
      detail: `Northern ${seasonName(reading.solarLongitudeDeg, 'north')}`,
    },
    'day-count': { ...dayCountWords(face.planet, utcMs), figure: formatDayCount(reading.dayCount) },
    'day-length': {
      label: 'Day length',
      figure: formatDayLength(face.planet),
      detail:
        face.planet === 'earth'
          ? 'Noon to noon'
          : `1 s lasts ${formatStretchedSecond(face.planet)} s`,
    },
    'next-noon': {
      label: 'Next noon',
      figure: formatLocalTime(noonUtcMs, face.clock24),
      // "Today" would mislead while another time is on view.
      detail: isLive ? formatLocalDay(noonUtcMs, utcMs) : formatLocalDate(noonUtcMs),
    },
  };
}
