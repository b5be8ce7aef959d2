import { planetName } from '@/astronomy';
import { MS_PER_SEC } from '@/astronomy/units';
import { getCrossingMs, getPulse } from '@/models/pulse';
import { endsAtMs, type Session } from '@/models/session';
import { formatDurationInWords } from './duration';
import { formatCount, formatGrouped } from './numbers';

const MAGNITUDES = [
  { name: 'trillion', factor: 1e12 },
  { name: 'billion', factor: 1e9 },
  { name: 'million', factor: 1e6 },
];

/** Three significant digits: "300,000 km", "4.50 million km", "1.08 billion km". */
export function formatLightDistance(distanceKm: number): string {
  const roundedKm = Number(distanceKm.toPrecision(3));
  const magnitude = MAGNITUDES.find(({ factor }) => roundedKm >= factor);
  return magnitude
    ? `${(roundedKm / magnitude.factor).toPrecision(3)} ${magnitude.name} km`
    : `${formatGrouped(roundedKm)} km`;
}

/** "2.19", or "15,027" without the fraction from 100 upward. */
export function formatCrossingCount(crossingCount: number): string {
  return crossingCount < 100 ? crossingCount.toFixed(2) : formatGrouped(Math.floor(crossingCount));
}

/** "Your light is 26% of the way to Jupiter". */
export function formatPulsePosition(session: Session, nowMs: number): string {
  if (session.planet === 'earth') return 'You are here';
  const { crossingFraction, isReturning } = getPulse(session, nowMs);
  const destination = isReturning ? 'back to Earth' : `to ${planetName(session.planet)}`;
  return `Your light is ${Math.floor(crossingFraction * 100)}% of the way ${destination}`;
}

/** "462 million km travelled · 2 crossings". */
export function formatPulseTotals(session: Session, nowMs: number): string {
  const { travelledKm, crossingCount } = getPulse(session, nowMs);
  const distance = formatLightDistance(travelledKm);
  if (session.planet === 'earth') return `Your light is ${distance} out in space`;
  const crossings = crossingCount > 0 ? formatCount(crossingCount, 'crossing') : 'no crossing yet';
  return `${distance} travelled · ${crossings}`;
}

/** The pulse's totals for a finished `session`, as a sentence. */
export function formatPulseResult(session: Session): string {
  const { travelledKm, crossingCount } = getPulse(session, endsAtMs(session));
  const travelled = `Your light travelled ${formatLightDistance(travelledKm)}`;
  if (session.planet === 'earth') return `${travelled}.`;
  if (crossingCount > 0) return `${travelled} and made ${formatCount(crossingCount, 'crossing')}.`;
  const shortfallSec = (getCrossingMs(session) - session.earthLengthMs) / MS_PER_SEC;
  return `${travelled} and was still ${formatDurationInWords(shortfallSec)} from ${planetName(session.planet)}.`;
}
