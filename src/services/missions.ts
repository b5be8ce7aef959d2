import { MAX_MISSIONS } from '@/constants/limits';
import { formatCount } from '@/format/numbers';
import { missionSchema, type Mission } from '@/models/mission';
import { createCollection, type Collection } from './collection';
import type { Database } from './database';

/** The message that refuses one more mission beside these, if there is no room for it. */
export function overMissionLimit(others: readonly Mission[]): string | null {
  return others.length >= MAX_MISSIONS
    ? `You can keep up to ${formatCount(MAX_MISSIONS, 'mission')}. Delete one to add another.`
    : null;
}

export function createMissions(database: Database): Collection<Mission> {
  return createCollection(database, {
    name: 'missions',
    schema: missionSchema,
    overLimit: (_mission, others) => overMissionLimit(others),
  });
}
