import { LIGHT_KM_PER_SEC, MS_PER_SEC } from '@/astronomy/units';
import { elapsedMs, type Session } from './session';

/** Light emitted from Earth at the session's start, reflected at each end of `distanceKm`. */
export interface Pulse {
  travelledKm: number;
  /** Completed one-way crossings. */
  crossingCount: number;
  /** Progress through the current crossing, in [0, 1). */
  crossingFraction: number;
  /** 0 at Earth, 1 at the planet. */
  positionFraction: number;
  isReturning: boolean;
}

/** One-way light time at the session's start. */
export function getCrossingMs(session: Session): number {
  return (session.distanceKm / LIGHT_KM_PER_SEC) * MS_PER_SEC;
}

/** For an Earth session `distanceKm` is 0, so only `travelledKm` increases. */
export function getPulse(session: Session, nowMs: number): Pulse {
  const travelledKm = (elapsedMs(session, nowMs) / MS_PER_SEC) * LIGHT_KM_PER_SEC;
  const crossings = session.distanceKm > 0 ? travelledKm / session.distanceKm : 0;
  const crossingCount = Math.floor(crossings);
  const crossingFraction = crossings - crossingCount;
  const isReturning = crossingCount % 2 === 1;
  return {
    travelledKm,
    crossingCount,
    crossingFraction,
    positionFraction: isReturning ? 1 - crossingFraction : crossingFraction,
    isReturning,
  };
}
