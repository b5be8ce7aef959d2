// The difference in heliocentric longitude between a planet and Earth is monotonic in time, and
// each multiple of 180° is an alignment. Each has an integer index and is solved by Newton's method.
import orbits from './data/orbits.json';
import { keplerOrbit, orbitalPeriodDays } from './kepler';
import { cross, dot, magnitude, subtract } from './math';
import type { PlanetId } from './planets';
import { planetPlace, positionOnOrbitAu, type PlanetPlace } from './position';
import { utcDaysSinceJ2000, utcMsAtTtDays } from './timeScales';
import { DAYS_PER_CENTURY, KM_PER_AU, LIGHT_KM_PER_SEC, SEC_PER_DAY } from './units';

const LIGHT_DAYS_PER_AU = KM_PER_AU / LIGHT_KM_PER_SEC / SEC_PER_DAY;
/** After a Newton step below this size, one more step converges to within seconds. */
const ESTIMATE_TOLERANCE_DAYS = 1.5;
/** Upper bound on the delay of a true alignment after the mean one, in mean intervals. */
const MAX_DELAY_INTERVALS = 0.25;

export type AlignmentKind =
  'conjunction' | 'opposition' | 'inferiorConjunction' | 'superiorConjunction';

export interface Alignment {
  kind: AlignmentKind;
  /** The apparent instant (corrected for light time), as almanacs print it. */
  utcMs: number;
}

/** 1 when the planet and Earth are on the same side of the Sun, −1 on opposite sides. */
type Side = 1 | -1;

function computeUncorrectedPosition(planet: PlanetId, ttDays: number): PlanetPlace {
  const orbit = keplerOrbit(planet, ttDays);
  return { ttDays, orbit, positionAu: positionOnOrbitAu(orbit) };
}

/** Specific angular momentum, in AU² per day. */
function computeAngularMomentum(planet: PlanetId, { orbit }: PlanetPlace): number {
  const { semiMajorAxisAu: a, eccentricity: e } = orbit;
  return (2 * Math.PI * a * a * Math.sqrt(1 - e * e)) / orbitalPeriodDays(planet);
}

/** The Newton step from the instant of `target` and `earth` to the apparent alignment. */
function computeStepDays(
  planet: PlanetId,
  target: PlanetPlace,
  earth: PlanetPlace,
  side: Side,
): number {
  const { normal } = earth.orbit;
  const earthAu = magnitude(earth.positionAu);
  const radialAu = dot(earth.positionAu, target.positionAu) / earthAu;
  const transverseAu = dot(normal, cross(earth.positionAu, target.positionAu)) / earthAu;

  // Longitude rates in radians per day. Earth's heliocentric rate is the Sun's geocentric rate.
  const earthRate = computeAngularMomentum('earth', earth) / (earthAu * earthAu);
  const planetRate =
    (computeAngularMomentum(planet, target) * dot(normal, target.orbit.normal)) /
    (radialAu * radialAu + transverseAu * transverseAu);
  const geometricDays = Math.atan2(side * transverseAu, side * radialAu) / (earthRate - planetRate);

  // The apparent longitudes of the planet and the Sun each lag by their own light time.
  const geocentricRate = (radialAu * planetRate - earthAu * earthRate) / (radialAu - earthAu);
  const distanceAu = magnitude(subtract(target.positionAu, earth.positionAu));
  const lightTimeShiftDays =
    (LIGHT_DAYS_PER_AU * (distanceAu * geocentricRate - earthAu * earthRate)) /
    (geocentricRate - earthRate);
  return geometricDays + lightTimeShiftDays;
}

/** Iterates on uncorrected Kepler orbits, which are cheaper than corrected positions. */
function estimateTtDays(planet: PlanetId, meanTtDays: number, side: Side): number {
  let ttDays = meanTtDays;
  let stepDays: number;
  do {
    const target = computeUncorrectedPosition(planet, ttDays);
    stepDays = computeStepDays(planet, target, computeUncorrectedPosition('earth', ttDays), side);
    ttDays += stepDays;
  } while (Math.abs(stepDays) > ESTIMATE_TOLERANCE_DAYS);
  return ttDays;
}

function refineTtDays(planet: PlanetId, ttDays: number, side: Side): number {
  const target = planetPlace(planet, ttDays);
  return ttDays + computeStepDays(planet, target, planetPlace('earth', ttDays), side);
}

function getAlignmentKind(isInnerPlanet: boolean, side: Side): AlignmentKind {
  if (isInnerPlanet) return side > 0 ? 'inferiorConjunction' : 'superiorConjunction';
  return side > 0 ? 'opposition' : 'conjunction';
}

/**
 * Returns the first alignment of each kind after `utcMs`, in time order; empty for Earth.
 * The instant returned for an event does not depend on `utcMs`.
 */
export function nextAlignments(planet: PlanetId, utcMs: number): Alignment[] {
  if (!Number.isFinite(utcMs)) throw new RangeError(`utcMs must be finite, got ${utcMs}.`);
  if (planet === 'earth') return [];

  // Mean longitude difference in units of 180°, so each integer is a mean alignment.
  const phaseAtJ2000 = (orbits[planet].L[0]! - orbits.earth.L[0]!) / 180;
  const phasePerDay = (orbits[planet].L[1]! - orbits.earth.L[1]!) / 180 / DAYS_PER_CENTURY;
  const direction = Math.sign(phasePerDay);
  const startDays = utcDaysSinceJ2000(utcMs);
  const startPhase = direction * (phaseAtJ2000 + phasePerDay * startDays);
  const firstIndex = Math.ceil(startPhase - MAX_DELAY_INTERVALS);

  const alignments: Alignment[] = [];
  for (let index = firstIndex; index <= firstIndex + 3 && alignments.length < 2; index++) {
    const side = index % 2 === 0 ? 1 : -1;
    const ttDays = estimateTtDays(planet, (direction * index - phaseAtJ2000) / phasePerDay, side);
    if (ttDays < startDays - ESTIMATE_TOLERANCE_DAYS) continue;
    const eventUtcMs = Math.round(utcMsAtTtDays(refineTtDays(planet, ttDays, side)));
    if (eventUtcMs > utcMs) {
      alignments.push({ kind: getAlignmentKind(direction > 0, side), utcMs: eventUtcMs });
    }
  }
  return alignments;
}
