import { MAX_PRESETS } from '@/constants/limits';
import { formatCount } from '@/format/numbers';
import { presetSchema, type Preset } from '@/models/preset';
import type { Table } from './collection';

export const PRESET_TABLE: Table<Preset> = {
  name: 'timerPresets',
  schema: presetSchema,
  overLimit: (_, others) =>
    others.length < MAX_PRESETS
      ? null
      : `You can keep up to ${formatCount(MAX_PRESETS, 'timer')}. Delete one to add another.`,
};
