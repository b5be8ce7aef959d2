import type { ComponentProps, ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { formatUtc, parseInstant } from '@/format/instant';
import { parseLongitude } from '@/format/longitude';
import { useTimeFormat } from '@/hooks/useMissions';
import { ActionButton } from '../controls/ActionButton';
import { DateField } from '../forms/DateField';
import { LongitudeField } from '../forms/LongitudeField';
import { PlanetPicker } from '../forms/PlanetPicker';
import { Segmented } from '../forms/Segmented';
import { TextField } from '../forms/TextField';
import { formatLongitudeInput, type MissionFormInput } from './missionFormSchema';

const SOL_START_OPTIONS = [
  { value: 0, label: 'Starts at sol 0' },
  { value: 1, label: 'Starts at sol 1' },
] as const;

type TextInputProps = Pick<
  ComponentProps<typeof DateField>,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
>;

function useTextInput(name: 'name' | 'epochUtc' | 'longitudeDeg'): TextInputProps {
  const { field, fieldState } = useController<MissionFormInput, typeof name>({ name });
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onBlur, onChangeText: onChange, error: fieldState.error?.message };
}

export function NameField(): ReactElement {
  const { setFocus } = useFormContext<MissionFormInput>();
  const input = useTextInput('name');
  return (
    <TextField
      {...input}
      testID="mission-name"
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus('epochUtc')}
    />
  );
}

export function PlanetField(): ReactElement {
  const { field } = useController<MissionFormInput, 'planet'>({ name: 'planet' });
  return <PlanetPicker value={field.value} onChange={field.onChange} />;
}

export function EpochField(): ReactElement {
  const { setFocus } = useFormContext<MissionFormInput>();
  const { clock24 } = useTimeFormat();
  const input = useTextInput('epochUtc');
  const parsed = parseInstant(input.value);
  return (
    <DateField
      {...input}
      testID="mission-epoch"
      label="Epoch (UTC)"
      hint={
        parsed.ok
          ? formatUtc(parsed.value, clock24, 'seconds')
          : 'The touchdown, or the start of the mission’s clock.'
      }
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus('longitudeDeg')}
    />
  );
}

export function LandingLongitudeField(): ReactElement {
  const input = useTextInput('longitudeDeg');
  const parsed = parseLongitude(input.value);
  const suggestedText =
    parsed.ok || parsed.suggestion === undefined ? null : formatLongitudeInput(parsed.suggestion);
  return (
    <>
      <LongitudeField
        {...input}
        hint="Of the landing site, such as 137.42 E or 125.75 W."
        returnKeyType="done"
      />
      {suggestedText !== null && (
        <ActionButton
          tone="outlined"
          label={`Use ${suggestedText}`}
          onPress={() => input.onChangeText(suggestedText)}
        />
      )}
    </>
  );
}

export function SolStartField(): ReactElement {
  const { field } = useController<MissionFormInput, 'solStart'>({ name: 'solStart' });
  return (
    <Segmented
      label="Sol numbering"
      options={SOL_START_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
