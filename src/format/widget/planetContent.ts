import { isGiant, orbitReading, planetName, solarReading, type PlanetId } from '@/astronomy';
import type { ResolvedWidget, WidgetSnapshot } from '@/models/widget';
import { clockText, formatClock } from '../clock';
import { formatDurationInWords } from '../duration';
import { formatLocalTime } from '../earthTime';
import { formatLongitude } from '../longitude';
import { formatFixed, formatGrouped } from '../numbers';
import { formatAu } from '../orbit';
import { partOfDay } from '../readings';
import { seasonName } from '../season';
import type { DialContent, OrbitContent } from './content';
import { URL_PREFIX } from './links';

const DAY_COUNT_LABELS: Partial<Record<PlanetId, string>> = { earth: 'MJD', mars: 'MSD' };

export function getDialContent(
  { planet, hourMode, longitudeEastDeg }: ResolvedWidget,
  { appearance, clock24 }: WidgetSnapshot,
  utcMs: number,
): DialContent {
  const face = { planet, hourMode, clock24 };
  const reading = solarReading(planet, utcMs, longitudeEastDeg);
  return {
    state: 'dial',
    title: planetName(planet),
    subtitle: `${partOfDay(reading.trueHours)} at ${formatLongitude(longitudeEastDeg)}`,
    url: `${URL_PREFIX}clock?planet=${planet}`,
    planet,
    appearance,
    utcMs,
    time: clockText(reading.meanHours, face, 'minutes'),
    longitudeEastDeg,
    reading,
    details: [
      { label: 'True solar', value: formatClock(reading.trueHours, face, 'minutes') },
      {
        label: DAY_COUNT_LABELS[planet] ?? 'Sol',
        value: formatFixed(Math.floor(reading.dayCount), 0),
      },
      { label: 'Season', value: `Northern ${seasonName(reading.solarLongitudeDeg, 'north')}` },
    ],
    updatedLabel: `As of ${formatLocalTime(utcMs, clock24)}`,
  };
}

export function getOrbitContent(
  { planet }: ResolvedWidget,
  { appearance, clock24 }: WidgetSnapshot,
  utcMs: number,
): OrbitContent {
  const commonContent = {
    state: 'orbit' as const,
    title: planetName(planet),
    url: `${URL_PREFIX}orbit?planet=${planet}`,
    planet,
    appearance,
    utcMs,
    scaleLabel: isGiant(planet) ? 'Compressed scale' : null,
    updatedLabel: `As of ${formatLocalTime(utcMs, clock24)}`,
  };
  if (planet === 'earth') {
    const { solarLongitudeDeg } = solarReading(planet, utcMs, 0);
    const subtitle = `Northern ${seasonName(solarLongitudeDeg, 'north')}`;
    return { ...commonContent, subtitle, distance: 'You are here', details: [] };
  }

  const { distanceAu, distanceKm, lightTimeSec, earthSunPlanetDeg } = orbitReading(planet, utcMs);
  return {
    ...commonContent,
    subtitle: `Signal ${formatDurationInWords(lightTimeSec)}`,
    distance: formatAu(distanceAu),
    details: [
      { label: 'Distance', value: `${formatGrouped(distanceKm / 1e6)} million km` },
      { label: 'Angle at the Sun', value: `${formatFixed(earthSunPlanetDeg, 0)}°` },
    ],
  };
}
