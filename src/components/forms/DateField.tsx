import { useState, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/contexts/services';
import { formatInstant, parseInstant } from '@/format/instant';
import { RoundButton } from '../controls/RoundButton';
import { TextField } from './TextField';

interface Props extends Omit<ComponentProps<typeof TextField>, 'after'> {
  value: string;
  /** Gets a picked date too, as text. */
  onChangeText: (text: string) => void;
  /** For a caller that acts on a picked date at once. */
  onPick?: (utcMs: number) => void;
}

/** Text for `parseInstant`, with the system's picker beside it where there is one. */
export function DateField({ onPick, ...field }: Props): ReactElement {
  const { DatePicker, clock } = useServices().device;
  const [pickFromUtcMs, setPickFromUtcMs] = useState<number | null>(null);

  function openPicker(): void {
    const typed = parseInstant(field.value);
    Keyboard.dismiss();
    setPickFromUtcMs(typed.ok ? typed.value : clock());
  }

  function take(utcMs: number): void {
    setPickFromUtcMs(null);
    field.onChangeText(formatInstant(utcMs));
    onPick?.(utcMs);
  }

  return (
    <>
      <TextField
        placeholder="e.g. 2012-08-06 05:17"
        hint="UTC, unless you add a zone. The time is optional."
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
        after={
          DatePicker && (
            <RoundButton icon="calendar-clock" label="Pick a date and time" onPress={openPicker} />
          )
        }
      />
      {DatePicker && pickFromUtcMs !== null && (
        <DatePicker
          initialUtcMs={pickFromUtcMs}
          onPick={take}
          onCancel={() => setPickFromUtcMs(null)}
        />
      )}
    </>
  );
}
