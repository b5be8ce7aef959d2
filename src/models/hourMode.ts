import { solarDaySec, stretchedSecondSec, type PlanetId } from '@/astronomy';
import { SEC_PER_DAY } from '@/astronomy/units';

export const HOUR_MODES = ['stretched', 'earthSecond'] as const;

export type HourMode = (typeof HOUR_MODES)[number];

/** All that decides how a time of day reads. */
export interface ClockFace {
  planet: PlanetId;
  hourMode: HourMode;
  clock24: boolean;
}

/** How many of the face's seconds make up a day. */
export function faceSecondsPerDay(planet: PlanetId, hourMode: HourMode): number {
  return hourMode === 'stretched' ? SEC_PER_DAY : solarDaySec(planet);
}

/** How long one of the face's seconds lasts on Earth. */
export function faceSecondSec(planet: PlanetId, hourMode: HourMode): number {
  return hourMode === 'stretched' ? stretchedSecondSec(planet) : 1;
}
