import { marsSun } from './mars24';
import { centredModulo, modulo } from './math';
import { longitudeShiftDays, primeDayCount, spinSign } from './meanTime';
import type { PlanetId } from './planets';
import { sunOverhead, type SunOverhead } from './rotation';
import { ttDaysSinceJ2000 } from './timeScales';
import { DEG_PER_HOUR } from './units';

/** Hours are stretched: 24 to the planet's day. */
export interface SolarReading {
  meanHours: number;
  trueHours: number;
  /** True minus mean time. */
  equationOfTimeHours: number;
  solarLongitudeDeg: number;
  /** The prime meridian's, whatever the longitude. */
  dayCount: number;
  subsolarLongitudeEastDeg: number;
  subsolarLatitudeDeg: number;
}

function sunOverMars(ttDays: number, marsSolDate: number): SunOverhead {
  const { solarLongitudeDeg, equationOfTimeDeg, latitudeDeg } = marsSun(ttDays);
  const longitudeEastDeg = 180 - 360 * modulo(marsSolDate, 1) - equationOfTimeDeg;
  return { longitudeEastDeg, latitudeDeg, solarLongitudeDeg };
}

export function solarReading(
  planet: PlanetId,
  utcMs: number,
  longitudeEastDeg: number,
): SolarReading {
  const ttDays = ttDaysSinceJ2000(utcMs);
  const dayCount = primeDayCount(planet, utcMs, ttDays);
  const sun =
    planet === 'mars' ? sunOverMars(ttDays, dayCount) : sunOverhead(planet, utcMs, ttDays);
  const hourAngleDeg = spinSign(planet) * (longitudeEastDeg - sun.longitudeEastDeg);
  const meanHours = 24 * modulo(dayCount + longitudeShiftDays(planet, longitudeEastDeg), 1);
  const trueHours = modulo(12 + hourAngleDeg / DEG_PER_HOUR, 24);

  return {
    meanHours,
    trueHours,
    equationOfTimeHours: centredModulo(trueHours - meanHours, 24),
    solarLongitudeDeg: modulo(sun.solarLongitudeDeg, 360),
    dayCount,
    subsolarLongitudeEastDeg: centredModulo(sun.longitudeEastDeg, 360),
    subsolarLatitudeDeg: sun.latitudeDeg,
  };
}
