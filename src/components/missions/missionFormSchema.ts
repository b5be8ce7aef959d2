import { z } from 'zod/v3';
import { formatInstant, parseInstant } from '@/format/instant';
import { formatLongitude, parseLongitude } from '@/format/longitude';
import { missionSchema, withoutStaleLander, type Landing } from '@/models/mission';
import { parsedText } from '../forms/parsedText';

/** Longitudes are stored at the precision that the form displays, so an edit round-trips them. */
const LONGITUDE_DECIMALS = 6;

const landingFormSchema = z.object({
  planet: missionSchema.shape.planet,
  epochUtc: parsedText(parseInstant).transform((utcMs) => new Date(utcMs).toISOString()),
  longitudeDeg: parsedText(parseLongitude).transform((eastDeg) =>
    Number(eastDeg.toFixed(LONGITUDE_DECIMALS)),
  ),
  solStart: missionSchema.shape.solStart,
  lander: missionSchema.shape.lander,
});

export const missionFormSchema = landingFormSchema
  .extend({ name: missionSchema.shape.name })
  .transform(({ name, ...landing }) => ({ name, ...withoutStaleLander(landing) }));

export type MissionFormInput = z.input<typeof missionFormSchema>;
export type MissionFormOutput = z.output<typeof missionFormSchema>;

export const DEFAULT_FORM_INPUT: MissionFormInput = {
  name: '',
  planet: 'mars',
  epochUtc: '',
  longitudeDeg: '0°',
  solStart: 0,
  lander: null,
};

export function formatLongitudeInput(longitudeEastDeg: number): string {
  return formatLongitude(longitudeEastDeg, LONGITUDE_DECIMALS);
}

export function toFormInput(name: string, landing: Landing): MissionFormInput {
  return {
    name,
    planet: landing.planet,
    epochUtc: formatInstant(Date.parse(landing.epochUtc)),
    longitudeDeg: formatLongitudeInput(landing.longitudeDeg),
    solStart: landing.solStart,
    lander: landing.lander,
  };
}

/** Ignores `input.name`. Returns null if another field is invalid. */
export function parseLanding(input: Partial<MissionFormInput>): Landing | null {
  const result = landingFormSchema.safeParse(input);
  return result.success ? withoutStaleLander(result.data) : null;
}
