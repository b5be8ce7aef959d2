import { z } from 'zod/v3';
import { appearanceOf } from './appearance';
import { hourModeField, planetField } from './fields';
import { planOf, type Preset } from './preset';
import type { Settings } from './settings';
import { WIDGET_KINDS, type ResolvedWidget, type WidgetKind, type WidgetSnapshot } from './widget';

export const widgetConfigSchema = z.object({
  id: z.string(),
  kind: z.enum(WIDGET_KINDS),
  slot: z.number().int().positive(),
  planet: planetField,
  hourMode: hourModeField,
  presetId: z.string().nullable(),
});

export type WidgetConfig = z.infer<typeof widgetConfigSchema>;

/** The lowest slot that no configuration of `kind` uses. It may exceed the per-kind limit. */
export function findFreeSlot(kind: WidgetKind, configs: readonly WidgetConfig[]): number {
  const usedSlots = configs.filter((config) => config.kind === kind).map((config) => config.slot);
  let slot = 1;
  while (usedSlots.includes(slot)) slot++;
  return slot;
}

export function resolveWidget(
  config: WidgetConfig,
  presets: readonly Preset[],
  longitudesDeg: Settings['longitudesDeg'],
): ResolvedWidget {
  const { kind, slot, hourMode } = config;
  const preset = kind === 'timer' ? presets.find(({ id }) => id === config.presetId) : undefined;
  const planet = preset?.planet ?? config.planet;
  return {
    kind,
    slot,
    planet,
    hourMode,
    longitudeEastDeg: longitudesDeg[planet],
    plan: preset ? planOf(preset, hourMode) : null,
  };
}

export function buildWidgetSnapshot(
  configs: readonly WidgetConfig[],
  presets: readonly Preset[],
  settings: Settings,
): WidgetSnapshot {
  return {
    widgets: configs.map((config) => resolveWidget(config, presets, settings.longitudesDeg)),
    appearance: appearanceOf(settings),
    clock24: settings.clock24,
  };
}
