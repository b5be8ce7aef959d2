import { MAX_PRESET_MINUTES } from '@/constants/limits';
import { planetMinutesField } from '@/models/preset';
import { accept, parseInteger, refuse, tidyTyped, type Parsed } from './parsed';

const UNIT_SUFFIX = / ?(m|mins?\.?|minutes?)$/i;

/** Accepts an integer with optional padding and unit: " 25 ", "025", "25,0", "25 min". */
export function parsePlanetMinutes(text: string): Parsed<number> {
  const minutes = parseInteger(tidyTyped(text).replace(UNIT_SUFFIX, ''));
  const result = planetMinutesField.safeParse(minutes);
  return result.success
    ? accept(result.data)
    : refuse(`Minutes must be a whole number from 1 to ${MAX_PRESET_MINUTES}.`);
}
