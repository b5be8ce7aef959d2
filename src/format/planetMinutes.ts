import { MAX_PRESET_MINUTES } from '@/constants/limits';
import { planetMinutesField } from '@/models/preset';
import { accept, refuse, tidyTyped, type Parsed } from './parsed';

// At most two decimal zeros: "1,000" and "1.000" can also mean one thousand.
const MINUTES_PATTERN = /^\+?(\d+)(?:[.,]0{0,2})? ?(?:m|mins?\.?|minutes?)?$/i;
// NFKC normalization would turn "2²" into "22".
const SUPERSCRIPT_DIGIT = /[¹²³⁰⁴-⁹]/;

/** Accepts an integer with optional padding and unit: " 25 ", "025", "25,0", "25 min". */
export function parsePlanetMinutes(text: string): Parsed<number> {
  const digits = MINUTES_PATTERN.exec(tidyTyped(text))?.[1];
  const result = planetMinutesField.safeParse(Number(digits));
  return result.success && !SUPERSCRIPT_DIGIT.test(text)
    ? accept(result.data)
    : refuse(`Minutes must be a whole number from 1 to ${MAX_PRESET_MINUTES}.`);
}
