import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import {
  computeOrbitState,
  orbitalPeriodDays,
  orbitReading,
  planetName,
  type Alignment,
  type AlignmentKind,
  type PlanetId,
} from '@/astronomy';
import { DAYS_PER_YEAR } from '@/astronomy/units';
import { formatDuration } from './duration';
import { formatLocalTime } from './earthTime';
import type { Explanation } from './explanations';
import { formatCount, formatFixed } from './numbers';

/** Below this elongation the solar corona degrades radio links. */
const SOLAR_INTERFERENCE_DEG = 3;

export const ALIGNMENT_NAMES: Record<AlignmentKind, string> = {
  conjunction: 'Conjunction',
  opposition: 'Opposition',
  inferiorConjunction: 'Inferior conjunction',
  superiorConjunction: 'Superior conjunction',
};

export const ORBIT_EXPLANATION: Explanation = {
  title: 'The orbit diagram',
  text: [
    'You are looking down from the north, so the planets move anticlockwise. Each orbit has its true shape; the Sun and planets are enlarged. The dotted line is the path of a radio signal.',
    'The compressed scale draws a distant orbit closer in, and keeps its shape and the angle.',
    'At opposition Earth passes between a planet and the Sun. At conjunction the planet is beyond the Sun, or on the near side at an inferior conjunction.',
  ].join('\n\n'),
};

/** m:ss.t or h:mm:ss.t. */
export function formatLightTime(durationSec: number): string {
  const tenths = Math.round(durationSec * 10);
  return `${formatDuration(Math.floor(tenths / 10))}.${tenths % 10}`;
}

export function formatAu(distanceAu: number): string {
  return `${formatFixed(distanceAu, 3)} AU`;
}

export interface AlignmentText {
  name: string;
  day: string;
  monthAndYear: string;
  countdown: string;
}

function formatDaysUntil(dayCount: number): string {
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${formatCount(dayCount, 'day')}`;
}

/** Uses the device's time zone. The countdown is in calendar days from `viewUtcMs`. */
export function formatAlignment(
  { kind, utcMs }: Alignment,
  viewUtcMs: number,
  clock24: boolean,
): AlignmentText {
  const dayCount = differenceInCalendarDays(utcMs, viewUtcMs);
  return {
    name: ALIGNMENT_NAMES[kind],
    day: format(utcMs, 'd'),
    monthAndYear: format(utcMs, 'MMM yyyy'),
    countdown: `${formatDaysUntil(dayCount)} · ${formatLocalTime(utcMs, clock24)}`,
  };
}

/** Returns null for Earth, and at an elongation of `SOLAR_INTERFERENCE_DEG` or more. */
export function formatInterferenceNote(planet: PlanetId, elongationDeg: number): string | null {
  if (planet === 'earth' || elongationDeg >= SOLAR_INTERFERENCE_DEG) return null;
  return `${planetName(planet)} is close to the Sun as seen from Earth, so radio contact suffers.`;
}

export interface OrbitFact {
  label: string;
  value: string;
}

function formatOrbitalPeriod(planet: PlanetId): string {
  const periodDays = orbitalPeriodDays(planet);
  return periodDays < 2 * DAYS_PER_YEAR
    ? `${formatFixed(periodDays, 2)} days`
    : `${formatFixed(periodDays / DAYS_PER_YEAR, 1)} years`;
}

export function listOrbitFacts(planet: PlanetId, utcMs: number): OrbitFact[] {
  const { sunDistanceAu, speedKmPerSec, eccentricity } = computeOrbitState(planet, utcMs);
  const heliocentricFacts = [
    { label: 'Distance from the Sun', value: formatAu(sunDistanceAu) },
    { label: 'Speed', value: `${formatFixed(speedKmPerSec, 1)} km/s` },
    { label: 'One orbit, in Earth time', value: formatOrbitalPeriod(planet) },
    { label: 'Eccentricity', value: formatFixed(eccentricity, 3) },
  ];
  if (planet === 'earth') return heliocentricFacts;

  const { earthSunPlanetDeg, elongationDeg } = orbitReading(planet, utcMs);
  return [
    {
      label: `Earth–Sun–${planetName(planet)} angle`,
      value: `${formatFixed(earthSunPlanetDeg, 1)}°`,
    },
    { label: 'From the Sun in our sky', value: `${formatFixed(elongationDeg, 1)}°` },
    ...heliocentricFacts,
  ];
}
