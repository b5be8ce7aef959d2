import { useState, type ReactElement } from 'react';
import { formatBothLengths, sessionTitle } from '@/format/session';
import type { HourMode } from '@/models/hourMode';
import type { Preset } from '@/models/preset';
import { ActionButton } from '../controls/ActionButton';
import { RadioCards } from '../forms/RadioCards';
import { Planet } from '../sky/Planet';

/** The form is a ScrollView, which cannot virtualise, so presets render one page at a time. */
const PAGE_SIZE = 20;

interface Props {
  presets: readonly Preset[];
  hourMode: HourMode;
  selectedId: string | null;
  onChange: (presetId: string) => void;
}

export function PresetPicker({ presets, hourMode, selectedId, onChange }: Props): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const options = presets
    .filter((preset, index) => index < visibleCount || preset.id === selectedId)
    .map((preset) => ({
      value: preset.id,
      label: sessionTitle(preset),
      description: formatBothLengths({ ...preset, hourMode }),
      picture: <Planet planet={preset.planet} sizePt={28} />,
    }));

  return (
    <>
      <RadioCards label="Preset" options={options} value={selectedId} onChange={onChange} />
      {presets.length > options.length && (
        <ActionButton
          label="Show more timers"
          tone="text"
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </>
  );
}
