import { StackActions } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod/v3';
import type { PlanetId } from '@/astronomy';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { parsePlanetMinutes } from '@/format/planetMinutes';
import { useFormExit } from '@/hooks/useFormExit';
import { useIsShort } from '@/hooks/useIsShort';
import { useIsWide } from '@/hooks/useIsWide';
import { START_FAILURE_MESSAGE, useSessionActions } from '@/hooks/useSessionActions';
import { useStartConfirmation } from '@/hooks/useStartConfirmation';
import { planetField } from '@/models/fields';
import { labelField, nearestPlanetMinutes, type Preset } from '@/models/preset';
import { ActionButton } from '../controls/ActionButton';
import { createFormResolver } from '../forms/createFormResolver';
import { parsedText } from '../forms/parsedText';
import { PlanetPicker } from '../forms/PlanetPicker';
import { TextField } from '../forms/TextField';
import { FormPage } from '../layouts/FormPage';
import { OutlinedGroup } from '../layouts/OutlinedGroup';
import { DeletePresetButton } from './DeletePresetButton';
import { LengthField } from './LengthField';
import { LengthPreview } from './LengthPreview';
import { PresetSky } from './PresetSky';
import { StartDialog } from './StartDialog';

const DEFAULT_EARTH_MINUTES = 25;

const formSchema = z.object({
  planet: planetField,
  planetMinutes: parsedText(parsePlanetMinutes),
  label: labelField,
});

type FormInput = z.input<typeof formSchema>;
type FormOutput = z.output<typeof formSchema>;

interface Props {
  /** Undefined creates a preset. */
  preset?: Preset;
  canStartUnsaved?: boolean;
}

export function PresetForm({ preset, canStartUnsaved = true }: Props): ReactElement {
  const { presets, device } = useServices();
  const isShort = useIsShort();
  const hasSkyColumn = useIsWide() && !isShort;
  const hourMode = useSettings((settings) => settings.hourMode);
  const selectedPlanet = useSettings((settings) => settings.selectedPlanet);
  const getDefaultMinutes = (planet: PlanetId): number =>
    nearestPlanetMinutes(planet, hourMode, DEFAULT_EARTH_MINUTES);

  const { control, formState, handleSubmit, setValue } = useForm<FormInput, unknown, FormOutput>({
    resolver: createFormResolver(formSchema),
    mode: 'onChange',
    defaultValues: {
      planet: preset?.planet ?? selectedPlanet,
      planetMinutes: String(preset?.planetMinutes ?? getDefaultMinutes(selectedPlanet)),
      label: preset?.label ?? '',
    },
  });
  const planet = useController({ control, name: 'planet' });
  const minutes = useController({ control, name: 'planetMinutes' });
  const label = useController({ control, name: 'label' });
  const lengthInput = { planet: planet.field.value, hourMode, text: minutes.field.value };

  const exit = useFormExit(formState.isDirty);
  const { startSession } = useSessionActions();
  const { requestStart, confirmation } = useStartConfirmation((plan, replacesId) => {
    const exitAction = StackActions.popToTop();
    void exit.leaveAfter(() => startSession(plan, replacesId), START_FAILURE_MESSAGE, exitAction);
  });

  function selectPlanet(planetId: PlanetId): void {
    planet.field.onChange(planetId);
    const hasDefaultMinutes = !preset && !minutes.fieldState.isTouched;
    if (hasDefaultMinutes) setValue('planetMinutes', String(getDefaultMinutes(planetId)));
  }

  function changeMinutes(text: string): void {
    setValue('planetMinutes', text, { shouldDirty: true, shouldTouch: true, shouldValidate: true });
  }

  function savePreset(fields: FormOutput): Promise<void> {
    const baseRecord = preset ?? {
      id: nanoid(),
      createdAt: new Date(device.clock()).toISOString(),
    };
    return exit.leaveAfter(
      () => presets.save({ ...baseRecord, ...fields }),
      'The timer could not be saved. Check that your device has free space, then try again.',
    );
  }

  function startUnsaved(fields: FormOutput): void {
    Keyboard.dismiss();
    requestStart({ ...fields, hourMode, presetId: null });
  }

  const planetGroup = (
    <OutlinedGroup legend="Planet">
      <PlanetPicker value={planet.field.value} onChange={selectPlanet} />
    </OutlinedGroup>
  );

  return (
    <>
      <FormPage
        title={preset ? 'Edit timer' : 'New timer'}
        actions={preset && <DeletePresetButton preset={preset} exit={exit} />}
        exit={exit}
        onSave={() => void handleSubmit(savePreset)()}
        preview={<LengthPreview {...lengthInput} />}
        secondColumn={
          <>
            {hasSkyColumn && planetGroup}
            <OutlinedGroup legend="Length">
              <LengthField
                {...lengthInput}
                error={minutes.fieldState.error?.message}
                onChangeText={changeMinutes}
              />
            </OutlinedGroup>
            <TextField
              testID="preset-label"
              label="Label (optional)"
              value={label.field.value}
              error={label.fieldState.error?.message}
              onChangeText={(text) => label.field.onChange(text)}
              returnKeyType="done"
            />
            {canStartUnsaved && (
              <ActionButton
                testID="session-start"
                label="Start without saving"
                icon="play"
                tone="text"
                disabled={exit.isBusy}
                onPress={() => void handleSubmit(startUnsaved)()}
              />
            )}
          </>
        }
      >
        {hasSkyColumn ? (
          <PresetSky planet={planet.field.value} minutesText={minutes.field.value} />
        ) : (
          planetGroup
        )}
      </FormPage>
      {confirmation && <StartDialog {...confirmation} />}
    </>
  );
}
