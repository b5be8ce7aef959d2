import leapSeconds from './data/leapSeconds.json';
import { MS_PER_DAY, MS_PER_SEC } from './units';

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const TT_MINUS_TAI_SEC = 32.184;
export const J2000_JD = 2_451_545;

// The orbital elements hold from 1800 to 2050; a year's margin is allowed on each side.
const ACCURATE_FROM_MS = Date.UTC(1799, 0, 1);
const ACCURATE_UNTIL_MS = Date.UTC(2052, 0, 1);

const STEPS = leapSeconds.steps.map((step) => ({
  fromUtcMs: Date.parse(step.from),
  offsetSec: step.taiMinusUtcSec + TT_MINUS_TAI_SEC,
}));

/** Holds the table's first value before 1972 and its last after its end. */
export function ttMinusUtcSec(utcMs: number): number {
  let index = utcMs < STEPS[0]!.fromUtcMs ? 0 : STEPS.length - 1;
  while (index > 0 && utcMs < STEPS[index]!.fromUtcMs) index--;
  return STEPS[index]!.offsetSec;
}

export function utcDaysSinceJ2000(utcMs: number): number {
  return (utcMs - J2000_MS) / MS_PER_DAY;
}

export function ttDaysSinceJ2000(utcMs: number): number {
  return utcDaysSinceJ2000(utcMs + ttMinusUtcSec(utcMs) * MS_PER_SEC);
}

export function utcMsAtTtDays(ttDays: number): number {
  const ttMs = J2000_MS + ttDays * MS_PER_DAY;
  // The table is indexed by UTC, so a first estimate picks the row.
  const estimateMs = ttMs - ttMinusUtcSec(ttMs) * MS_PER_SEC;
  return ttMs - ttMinusUtcSec(estimateMs) * MS_PER_SEC;
}

export function isAccuracyReduced(utcMs: number): boolean {
  return utcMs < ACCURATE_FROM_MS || utcMs >= ACCURATE_UNTIL_MS;
}
