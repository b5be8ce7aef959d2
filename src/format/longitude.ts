import { centredModulo } from '@/astronomy/math';
import { MAX_LONGITUDE_DEG } from '@/constants/limits';
import { accept, refuse, tidyTyped, type Parsed } from './parsed';

const SIDE = '(east|west|e|w)?';
const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const LONGITUDE = new RegExp(
  `^${SIDE} ?([+-])? ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?${SIDE}$`,
);

/** "137.42° E". The prime meridian has no side. */
export function formatLongitude(longitudeEastDeg: number, decimals = 2): string {
  const sizeDeg = Number(Math.abs(longitudeEastDeg).toFixed(decimals));
  return sizeDeg === 0 ? '0°' : `${sizeDeg}° ${longitudeEastDeg < 0 ? 'W' : 'E'}`;
}

/** Reads decimal degrees, or degrees, minutes and seconds, with a sign or a side. */
export function parseLongitude(typed: string): Parsed<number> {
  const text = tidyTyped(typed.replace(/[º˚]/g, '°'))
    .toLowerCase()
    .replace(/deg(rees?)?/, '°')
    .replace(/,/g, '.')
    .replace(/[′‘’]/g, "'")
    .replace(/''|[“”]/g, '"');
  if (!text) return refuse('Enter a longitude, such as 137.42 E.');

  const [, sideBefore, sign, degrees, minutes = '0', seconds = '0', sideAfter] =
    LONGITUDE.exec(text) ?? [];
  if (!degrees || (sideBefore && sideAfter)) {
    return refuse('A longitude is a number of degrees, such as 137.42 E or 125.75 W.');
  }
  const side = sideBefore ?? sideAfter;
  const isWest = side?.startsWith('w') ?? false;
  if ((sign === '-' && side) || (sign === '+' && isWest)) {
    return refuse('Use either a sign or E or W: together they can be read both ways.');
  }
  if (Number(minutes) >= 60 || Number(seconds) >= 60) {
    return refuse('Minutes and seconds of arc must be under 60.');
  }

  const sizeDeg = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const eastDeg = isWest || sign === '-' ? 0 - sizeDeg : sizeDeg;
  if (sizeDeg <= MAX_LONGITUDE_DEG) return accept(eastDeg);

  const message = 'Longitude must be between −180 and 180.';
  if (sizeDeg > 360) return refuse(message);
  // Planetary maps often count from 0 to 360.
  const suggestion = wrapLongitudeDeg(eastDeg);
  return {
    ok: false,
    message: `${message} Did you mean ${formatLongitude(suggestion, 6)}?`,
    suggestion,
  };
}

/** Brings a longitude back within ±180°, without the noise that adding decimals leaves. */
export function wrapLongitudeDeg(eastDeg: number): number {
  const wrappedDeg = Math.abs(eastDeg) > MAX_LONGITUDE_DEG ? centredModulo(eastDeg, 360) : eastDeg;
  return Number(wrappedDeg.toFixed(8));
}
