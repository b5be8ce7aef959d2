import type { ReactElement } from 'react';
import { planetName } from '@/astronomy';
import { MAX_PRESET_MINUTES } from '@/constants/limits';
import { parsePlanetMinutes } from '@/format/planetMinutes';
import type { SessionLength } from '@/models/session';
import { StepButton } from '../controls/StepButton';
import { TextField } from '../forms/TextField';
import { MinuteSuggestions } from './MinuteSuggestions';

interface Props extends Omit<SessionLength, 'planetMinutes'> {
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** The minutes input, with its steppers and suggestions. */
export function LengthField({ planet, hourMode, text, error, onChangeText }: Props): ReactElement {
  const parsed = parsePlanetMinutes(text);
  const planetMinutes = parsed.ok ? parsed.value : null;
  const stepMinutes = (delta: number): void => {
    const stepped = (planetMinutes ?? 0) + delta;
    onChangeText(String(Math.min(Math.max(stepped, 1), MAX_PRESET_MINUTES)));
  };

  return (
    <>
      <TextField
        testID="preset-minutes"
        label={`${planetName(planet)} minutes`}
        value={text}
        error={error}
        onChangeText={onChangeText}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        before={<StepButton icon="minus" label="One minute less" onStep={() => stepMinutes(-1)} />}
        after={<StepButton icon="plus" label="One minute more" onStep={() => stepMinutes(1)} />}
      />
      <MinuteSuggestions
        planet={planet}
        hourMode={hourMode}
        selectedMinutes={planetMinutes}
        onSelect={(minutes) => onChangeText(String(minutes))}
      />
    </>
  );
}
