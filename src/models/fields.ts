// The rules of fields that several records share.
import { z } from 'zod/v3';
import { PLANET_IDS } from '@/astronomy';
import { MAX_LONGITUDE_DEG } from '@/constants/limits';
import { HOUR_MODES } from './hourMode';

export const planetField = z.enum(PLANET_IDS);
export const hourModeField = z.enum(HOUR_MODES);
export const longitudeField = z.number().min(-MAX_LONGITUDE_DEG).max(MAX_LONGITUDE_DEG);
export const instantField = z.string().datetime();
