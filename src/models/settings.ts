import { z } from 'zod/v3';
import { byPlanet } from '@/astronomy';
import { DEFAULT_APPEARANCE, EARTH_FACES, SATURN_STYLES, VENUS_FACES } from './appearance';
import { hourModeField, longitudeField, planetField } from './fields';

// Each field falls back on its own, so that one bad value does not reset the rest.
const settingsSchema = z.object({
  hourMode: hourModeField.catch('stretched'),
  clock24: z.boolean().catch(true),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  keepAwake: z.boolean().catch(false),
  venusFace: z.enum(VENUS_FACES).catch(DEFAULT_APPEARANCE.venusFace),
  earthFace: z.enum(EARTH_FACES).catch(DEFAULT_APPEARANCE.earthFace),
  saturnStyle: z.enum(SATURN_STYLES).catch(DEFAULT_APPEARANCE.saturnStyle),
  selectedPlanet: planetField.catch('mars'),
  longitudesDeg: z.object(byPlanet(() => longitudeField.catch(0))).catch(byPlanet(() => 0)),
});

export type Settings = z.infer<typeof settingsSchema>;

export type SettingsChange = Partial<
  Omit<Settings, 'longitudesDeg'> & { longitudesDeg: Partial<Settings['longitudesDeg']> }
>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function parseSettings(json: string | null): Settings {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function applySettingsChange<Base extends SettingsChange>(
  base: Base,
  change: SettingsChange,
): Base {
  return { ...base, ...change, longitudesDeg: { ...base.longitudesDeg, ...change.longitudesDeg } };
}
