import { PLANET_IDS } from '@/astronomy';
import { MAX_PRESET_MINUTES } from '@/constants/limits';
import type { Preset } from '@/models/preset';
import type { Collection } from '@/services/collection';

/** Saves N random presets if the URL has `?samplePresets=N`. A reload overwrites the same IDs. */
export async function seedSamplePresets(presets: Collection<Preset>): Promise<void> {
  const presetCount = Number(new URLSearchParams(location.search).get('samplePresets'));
  if (!presetCount) return;
  for (let index = 0; index < presetCount; index++) {
    await presets.save({
      id: `sample-${index}`,
      planet: PLANET_IDS[index % PLANET_IDS.length]!,
      planetMinutes: 1 + Math.floor(Math.random() * MAX_PRESET_MINUTES),
      label: null,
      createdAt: new Date().toISOString(),
    });
  }
  console.info(`Saved ${presetCount} sample presets.`);
}
