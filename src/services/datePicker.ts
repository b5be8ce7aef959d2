import type { ComponentType } from 'react';

export interface DatePickerProps {
  initialUtcMs: number;
  onPick: (utcMs: number) => void;
  onCancel: () => void;
}

/** The system's picker of a date and time in UTC. It is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
