import { PLANET_IDS } from '@/astronomy';
import { MAX_LONGITUDE_DEG } from '@/constants/limits';
import type { Mission } from '@/models/mission';
import type { Collection } from '@/services/collection';

/** Saves N random missions if the URL has `?sampleMissions=N`. A reload overwrites the same IDs. */
export async function seedSampleMissions(missions: Collection<Mission>): Promise<void> {
  const missionCount = Number(new URLSearchParams(location.search).get('sampleMissions'));
  for (let index = 0; index < missionCount; index++) {
    await missions.save({
      id: `sample-${index}`,
      name: `Sample ${index + 1}`,
      planet: PLANET_IDS[index % PLANET_IDS.length]!,
      epochUtc: new Date(Math.random() * Date.UTC(2035, 0)).toISOString(),
      longitudeDeg: (2 * Math.random() - 1) * MAX_LONGITUDE_DEG,
      solStart: 0,
      pinned: true,
      lander: null,
      createdAt: new Date().toISOString(),
    });
  }
}
