// The repeating intervals that the time travel scrubber spans: a local day or an orbit.
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import {
  computeOrbitCount,
  convertOrbitCountToUtcMs,
  isGiant,
  localDayCount,
  planetName,
  utcMsAtLocalDayCount,
  type PlanetId,
} from '@/astronomy';
import { modulo } from '@/astronomy/math';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/astronomy/units';
import type { HourMode } from './hourMode';

/** Scrubber values run from 0 to this, so one unit of a day is a stretched minute. */
export const MAX_SCRUBBER_VALUE = 1440;
/** Exceeds the floating-point error of converting a cycle count to an instant and back. */
const ROUNDING_MARGIN_MS = 0.1;

export interface TimeStep {
  label: string;
  apply: (utcMs: number, direction: 1 | -1) => number;
}

export interface TimeCycle {
  label: string;
  /** Captions for the start, middle and end of the scrubber. */
  captions: readonly [string, string, string];
  steps: readonly TimeStep[];
  /** Elapsed cycles: an integer at the start of each. */
  toCount: (utcMs: number) => number;
  /** The inverse of `toCount`, in fractional milliseconds. */
  toUtcMs: (count: number) => number;
}

interface DayCycleOptions {
  planet: PlanetId;
  hourMode: HourMode;
  longitudeEastDeg: number;
}

/** The first whole millisecond at which `cycle` has reached `count`. */
function findFirstUtcMs(cycle: TimeCycle, count: number): number {
  return Math.ceil(cycle.toUtcMs(count) + ROUNDING_MARGIN_MS);
}

export function createDayCycle({ planet, hourMode, longitudeEastDeg }: DayCycleOptions): TimeCycle {
  const toCount = (utcMs: number): number => localDayCount(planet, utcMs, longitudeEastDeg);
  const toUtcMs = (count: number): number => utcMsAtLocalDayCount(planet, count, longitudeEastDeg);
  // Not rounded, so that repeated steps do not drift. Earth's steps are whole milliseconds.
  const addLocalDays = (utcMs: number, days: number): number =>
    planet === 'earth' ? utcMs + days * MS_PER_DAY : toUtcMs(toCount(utcMs) + days);
  const addFaceMinutes = (utcMs: number, minutes: number): number =>
    hourMode === 'stretched'
      ? addLocalDays(utcMs, (minutes * MS_PER_MINUTE) / MS_PER_DAY)
      : utcMs + minutes * MS_PER_MINUTE;
  return {
    label: `Time of day on ${planetName(planet)}`,
    captions: ['Midnight', 'Noon', 'Midnight'],
    steps: [
      { label: '1 min', apply: addFaceMinutes },
      { label: planet === 'earth' ? '1 day' : '1 sol', apply: addLocalDays },
    ],
    toCount,
    toUtcMs,
  };
}

export function createOrbitCycle(planet: PlanetId): TimeCycle {
  const coarseStep: TimeStep = isGiant(planet)
    ? { label: '1 year', apply: (utcMs, direction) => addYears(utcMs, direction).getTime() }
    : { label: '10 days', apply: (utcMs, direction) => addDays(utcMs, 10 * direction).getTime() };
  return {
    label: `Position of ${planetName(planet)} in its orbit`,
    captions: ['Perihelion', 'Aphelion', 'Perihelion'],
    steps: [
      { label: '1 day', apply: (utcMs, direction) => addDays(utcMs, direction).getTime() },
      coarseStep,
    ],
    toCount: (utcMs) => computeOrbitCount(planet, utcMs),
    toUtcMs: (count) => convertOrbitCountToUtcMs(planet, count),
  };
}

export function computeScrubberValue(cycle: TimeCycle, utcMs: number): number {
  return Math.round(modulo(cycle.toCount(utcMs), 1) * MAX_SCRUBBER_VALUE);
}

/** The instant at scrubber `value` in the cycle that contains `utcMs`. It never leaves that cycle. */
export function computeScrubbedUtcMs(cycle: TimeCycle, utcMs: number, value: number): number {
  const cycleIndex = Math.floor(cycle.toCount(utcMs));
  const lastUtcMs = Math.floor(cycle.toUtcMs(cycleIndex + 1) - ROUNDING_MARGIN_MS);
  const fraction = Math.max(0, value) / MAX_SCRUBBER_VALUE;
  return Math.min(lastUtcMs, findFirstUtcMs(cycle, cycleIndex + fraction));
}
