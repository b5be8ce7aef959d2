import { z } from 'zod/v3';
import { MAX_MISSION_NAME_CODE_POINTS } from '@/constants/limits';
import { flagField, instantField, longitudeField, planetField, wordsField } from './fields';
import { landerWithId, type Lander } from './landers';

export const missionSchema = z.object({
  id: z.string().min(1),
  name: wordsField('name', MAX_MISSION_NAME_CODE_POINTS).refine(
    (name) => name !== '',
    'The name cannot be blank.',
  ),
  planet: planetField,
  epochUtc: instantField,
  longitudeDeg: longitudeField,
  solStart: z.union([z.literal(0), z.literal(1)]),
  pinned: flagField,
  /** The lander whose official clock it keeps. */
  lander: z
    .string()
    .refine((id) => landerWithId(id))
    .nullable(),
  createdAt: instantField,
});

export type Mission = z.infer<typeof missionSchema>;

/** All that decides a mission's sols. */
export type Landing = Pick<Mission, 'planet' | 'epochUtc' | 'longitudeDeg' | 'solStart' | 'lander'>;

export function landingOf(lander: Lander): Landing {
  return {
    planet: 'mars',
    epochUtc: new Date(lander.touchdownUtc).toISOString(),
    longitudeDeg: lander.siteLongitudeEastDeg,
    solStart: lander.firstSol,
    lander: lander.id,
  };
}

/** A lander's official clock holds only for its own planet, touchdown and site. */
export function withoutStaleLander(landing: Landing): Landing {
  const lander = landerWithId(landing.lander);
  const real = lander && landingOf(lander);
  const isUnchanged =
    real?.planet === landing.planet &&
    real.epochUtc === landing.epochUtc &&
    real.longitudeDeg === landing.longitudeDeg;
  return isUnchanged ? landing : { ...landing, lander: null };
}
