import { planetName } from '@/astronomy';
import { LAST_TYPED_YEAR } from '@/constants/limits';
import type { ClockFace } from '@/models/hourMode';
import type { Landing } from '@/models/mission';
import { missionClock, solReading, type MissionClock, type SolSpan } from '@/models/sols';
import { formatClock, type ClockPrecision } from './clock';
import { formatLocalDate, formatLocalTime } from './earthTime';
import { formatUtc, LAST_TYPED_UTC_MS } from './instant';
import { formatLongitude } from './longitude';
import { formatCount } from './numbers';
import { accept, parseInteger, refuse, tidyTyped, type Parsed } from './parsed';

/** What changes about a mission as time passes. Sols are not grouped, as missions print them. */
export interface SolText {
  /** Null before the landing. */
  figure: string | null;
  /** "Sol 3965" or "Lands in 12 sols". */
  status: string;
  time: string;
  /** "Ended on sol 1440", once that sol is over. */
  ending: string | null;
}

export function getSolText(
  landing: Landing,
  utcMs: number,
  face: Omit<ClockFace, 'planet'>,
  precision: ClockPrecision = 'minutes',
): SolText {
  const clock = missionClock(landing);
  const { sol, solsToLanding, stretchedHours } = solReading(clock, utcMs);
  return {
    figure: solsToLanding ? null : String(sol),
    status: solsToLanding ? `Lands in ${formatCount(solsToLanding, 'sol')}` : `Sol ${sol}`,
    time: formatClock(stretchedHours, { ...face, planet: landing.planet }, precision),
    ending: sol > (clock.lastSol ?? Infinity) ? `Ended on sol ${clock.lastSol}` : null,
  };
}

/** "Mars, 137.44° E", with a no-break space inside the longitude. */
export function formatSite({ planet, longitudeDeg }: Landing): string {
  return `${planetName(planet)}, ${formatLongitude(longitudeDeg).replace(' ', '\u00A0')}`;
}

/** "Since 6 Aug 2012, 05:17 UTC", or "Due …" while `hasLanded` is false. */
export function formatEpoch({ epochUtc }: Landing, hasLanded: boolean, clock24: boolean): string {
  return `${hasLanded ? 'Since' : 'Due'} ${formatUtc(Date.parse(epochUtc), clock24)}`;
}

/** Formats `span` in the device's time zone. */
export function formatLocalSolSpan({ firstUtcMs, lastUtcMs }: SolSpan, clock24: boolean): string {
  const [start, end] = [firstUtcMs, lastUtcMs].map(
    (utcMs) => `${formatLocalDate(utcMs)}, ${formatLocalTime(utcMs, clock24)}`,
  );
  return `Your time: ${start} to ${end}`;
}

/** Which clock a mission keeps. */
export function describeClock({ lander, longitudeEastDeg }: MissionClock): string {
  return lander
    ? `${lander.name}’s official clock`
    : `Mean solar time at ${formatLongitude(longitudeEastDeg)}`;
}

/** Reads "1000", "Sol 1,000" and the zero-padded numbers of archives. */
export function parseSol(typed: string, clock: MissionClock): Parsed<number> {
  const sol = parseInteger(tidyTyped(typed).replace(/^(sol[.:]? ?)?#?| ?sols?$/gi, ''));
  if (Number.isNaN(sol)) return refuse('A sol is a whole number, such as 1000.');
  if (sol < clock.firstSol) return refuse(`This mission counts from sol ${clock.firstSol}.`);
  const furthestSol = solReading(clock, LAST_TYPED_UTC_MS).sol;
  return sol > furthestSol
    ? refuse(`Dates end with the year ${LAST_TYPED_YEAR}, on sol ${furthestSol}.`)
    : accept(sol);
}
