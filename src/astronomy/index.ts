export { nextAlignments, type Alignment, type AlignmentKind } from './alignments';
export { orbitalPeriodDays } from './kepler';
export { marsYear } from './mars24';
export {
  localDayCount,
  solarDaySec,
  spinSign,
  stretchedSecondSec,
  utcMsAtLocalDayCount,
} from './meanTime';
export { nextNoonUtcMs } from './noon';
export { computeOrbitCount, convertOrbitCountToUtcMs } from './orbitCount';
export { orbitReading, type OrbitReading } from './orbitReading';
export { computeOrbitState, type OrbitState } from './orbitState';
export { byPlanet, isGiant, PLANET_IDS, planetName, type PlanetId } from './planets';
export { solarReading, type SolarReading } from './solarReading';
export { isAccuracyReduced, ttMinusUtcSec } from './timeScales';
