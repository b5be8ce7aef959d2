// The rules of fields that several records share.
import { z } from 'zod/v3';
import { PLANET_IDS } from '@/astronomy';
import { MAX_LONGITUDE_DEG } from '@/constants/limits';
import { HOUR_MODES } from './hourMode';

export const planetField = z.enum(PLANET_IDS);
export const hourModeField = z.enum(HOUR_MODES);
export const longitudeField = z.number().min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG);
export const instantField = z.string().datetime();

/** SQLite gives a boolean back as 0 or 1. */
export const flagField = z.union([z.boolean(), z.literal(0), z.literal(1)]).transform(Boolean);

const INVISIBLE = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFE0F]*$/;

/**
 * A name or a label: trimmed, empty if nothing in it shows, and otherwise as typed.
 * Its length is counted in code points, so that an emoji does not cost two.
 */
export function wordsField(
  noun: string,
  maxCodePoints: number,
): z.ZodType<string, z.ZodTypeDef, string> {
  return (
    z
      .string()
      // SQLite's C interface would cut the text short at a NUL.
      .transform((typed) => typed.replace(/\0/g, '').replace(INVISIBLE, '').trim())
      .refine(
        (words) => [...words].length <= maxCodePoints,
        (words) => ({
          message: `A ${noun} can have up to ${maxCodePoints} characters. This one has ${[...words].length}.`,
        }),
      )
  );
}
