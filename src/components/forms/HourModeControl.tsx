import type { ReactElement } from 'react';
import { HOUR_MODE_NAMES } from '@/format/clock';
import { HOUR_MODES, type HourMode } from '@/models/hourMode';
import { Segmented } from './Segmented';

const OPTIONS = HOUR_MODES.map((value) => ({ value, label: HOUR_MODE_NAMES[value] }));

interface Props {
  value: HourMode;
  onChange: (hourMode: HourMode) => void;
}

export function HourModeControl(props: Props): ReactElement {
  return <Segmented label="Hour mode" options={OPTIONS} {...props} />;
}
