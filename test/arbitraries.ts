import fc from 'fast-check';
import { PLANET_IDS } from '@/astronomy';

export const anyPlanet = fc.constantFrom(...PLANET_IDS);
export const anyUtcMs = fc.noBias(fc.integer({ min: Date.UTC(1800, 0), max: Date.UTC(2050, 0) }));
export const anyLongitudeDeg = fc
  .integer({ min: -18_000, max: 18_000 })
  .map((value) => value / 100);
export const anyHourMode = fc.constantFrom('stretched', 'earthSecond');
