import { z } from 'zod/v3';
import type { PlanetId } from '@/astronomy';
import { MAX_PRESET_LABEL_CODE_POINTS, MAX_PRESET_MINUTES } from '@/constants/limits';
import { instantField, planetField, wordsField } from './fields';
import { faceSecondSec, type HourMode } from './hourMode';
import type { SessionPlan } from './session';

const SUGGESTED_EARTH_MINUTES = [5, 25, 50];

/** A blank label is none. */
export const labelField = wordsField('label', MAX_PRESET_LABEL_CODE_POINTS).transform(
  (label) => label || null,
);

export const planetMinutesField = z.number().int().min(1).max(MAX_PRESET_MINUTES);

export const presetSchema = z.object({
  id: z.string(),
  planet: planetField,
  planetMinutes: planetMinutesField,
  label: labelField.nullable(),
  createdAt: instantField,
});

export type Preset = z.infer<typeof presetSchema>;

export function planOf(preset: Preset, hourMode: HourMode): SessionPlan {
  const { id, planet, planetMinutes, label } = preset;
  return { presetId: id, planet, planetMinutes, label, hourMode };
}

/** The whole planet minutes that come closest to a length on Earth, and at least one. */
export function nearestPlanetMinutes(
  planet: PlanetId,
  hourMode: HourMode,
  earthMinutes: number,
): number {
  return Math.max(1, Math.round(earthMinutes / faceSecondSec(planet, hourMode)));
}

/** Nearest to 5, 25 and 50 Earth minutes. On a slow world all three are the same one. */
export function suggestedPlanetMinutes(planet: PlanetId, hourMode: HourMode): number[] {
  return [
    ...new Set(SUGGESTED_EARTH_MINUTES.map((each) => nearestPlanetMinutes(planet, hourMode, each))),
  ];
}
