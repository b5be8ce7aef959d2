// The reference method for Mars: Allison and McEwen (2000), as in NASA GISS Mars24.
import mars24 from './data/mars24.json';
import { cosDeg, linear, sinDeg, sumWaves } from './math';
import { J2000_JD, ttDaysSinceJ2000 } from './timeScales';
import { RAD_PER_DEG } from './units';

/** Counting from Mars Year 1, which began on 11 April 1955. */
const MARS_YEAR_AT_J2000 = 24;
const OBLIQUITY_DEG = 25.19;

export const SOL_DAYS = mars24.solDays;
export const MSD_AT_J2000 = (J2000_JD - mars24.msdEpochJdTT) / SOL_DAYS;

const PERTURBERS = mars24.perturbers.map(([amplitudeDeg, periodYears, phaseDeg]) => [
  amplitudeDeg!,
  phaseDeg!,
  mars24.perturberRate / periodYears!,
]);
const CENTRE_TERMS = mars24.centreSin.map((amplitudeDeg, index) => [amplitudeDeg, 0, index + 1]);
const TILT_TERMS = mars24.eotSin.map((amplitudeDeg, index) => [amplitudeDeg, 0, 2 * (index + 1)]);

export interface MarsSun {
  /** Not reduced to one turn, so it also counts the years. */
  solarLongitudeDeg: number;
  equationOfTimeDeg: number;
  latitudeDeg: number;
}

export function marsSun(ttDays: number): MarsSun {
  const meanAnomalyDeg = linear(mars24.M, ttDays);
  const centreDeg =
    sumWaves(CENTRE_TERMS, meanAnomalyDeg, sinDeg) +
    mars24.centreSin1PerDay * ttDays * sinDeg(meanAnomalyDeg) +
    sumWaves(PERTURBERS, ttDays, cosDeg);
  const solarLongitudeDeg = linear(mars24.alphaFms, ttDays) + centreDeg;
  return {
    solarLongitudeDeg,
    equationOfTimeDeg: sumWaves(TILT_TERMS, solarLongitudeDeg, sinDeg) - centreDeg,
    latitudeDeg: Math.asin(sinDeg(OBLIQUITY_DEG) * sinDeg(solarLongitudeDeg)) / RAD_PER_DEG,
  };
}

export function marsYear(utcMs: number): number {
  return MARS_YEAR_AT_J2000 + Math.floor(marsSun(ttDaysSinceJ2000(utcMs)).solarLongitudeDeg / 360);
}
