import { nanoid } from 'nanoid/non-secure';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useFormContext, useWatch } from 'react-hook-form';
import { useServices } from '@/contexts/services';
import { useFormExit } from '@/hooks/useFormExit';
import { LANDERS, type Lander } from '@/models/landers';
import { landingOf, type Mission } from '@/models/mission';
import { createFormResolver } from '../forms/createFormResolver';
import { FormPage } from '../layouts/FormPage';
import { OutlinedGroup } from '../layouts/OutlinedGroup';
import { DeleteMissionButton } from './DeleteMissionButton';
import { LanderPicker } from './LanderPicker';
import {
  EpochField,
  LandingLongitudeField,
  NameField,
  PlanetField,
  SolStartField,
} from './MissionFields';
import {
  DEFAULT_FORM_INPUT,
  missionFormSchema,
  parseLanding,
  toFormInput,
  type MissionFormInput,
  type MissionFormOutput,
} from './missionFormSchema';
import { SolPreview } from './SolPreview';

function LanderField(): ReactElement {
  const { getValues, reset } = useFormContext<MissionFormInput>();
  const landing = parseLanding(useWatch<MissionFormInput>());

  function fillFromLander(lander: Lander): void {
    const typedName = getValues('name').trim();
    const isCustomName = typedName !== '' && !LANDERS.some(({ name }) => name === typedName);
    // `isDirty` must still compare against the values that the form opened with.
    reset(toFormInput(isCustomName ? typedName : lander.name, landingOf(lander)), {
      keepDefaultValues: true,
    });
  }

  return <LanderPicker selectedId={landing?.lander ?? null} onSelect={fillFromLander} />;
}

function FormPreview(): ReactElement {
  return <SolPreview landing={parseLanding(useWatch<MissionFormInput>())} />;
}

/** Edits `mission`, or creates a mission if it is undefined. */
export function MissionForm({ mission }: { mission?: Mission }): ReactElement {
  const { missions, device } = useServices();
  const form = useForm<MissionFormInput, unknown, MissionFormOutput>({
    resolver: createFormResolver(missionFormSchema),
    defaultValues: mission ? toFormInput(mission.name, mission) : DEFAULT_FORM_INPUT,
    mode: 'onTouched',
  });
  const exit = useFormExit(form.formState.isDirty);

  function saveMission(fields: MissionFormOutput): Promise<void> {
    const baseRecord = mission ?? {
      id: nanoid(),
      pinned: true,
      createdAt: new Date(device.clock()).toISOString(),
    };
    return exit.leaveAfter(
      () => missions.save({ ...baseRecord, ...fields }),
      'The mission could not be saved. Check that your device has free space, then try again.',
    );
  }

  return (
    <FormProvider {...form}>
      <FormPage
        title={mission ? 'Edit mission' : 'New mission'}
        actions={mission && <DeleteMissionButton mission={mission} exit={exit} />}
        exit={exit}
        onSave={() => void form.handleSubmit(saveMission)()}
        preview={<FormPreview />}
        secondColumn={
          <>
            <OutlinedGroup legend="Landing">
              <EpochField />
              <LandingLongitudeField />
            </OutlinedGroup>
            <OutlinedGroup legend="Sol numbering">
              <SolStartField />
            </OutlinedGroup>
          </>
        }
      >
        <OutlinedGroup legend="Fill in from a real lander">
          <LanderField />
        </OutlinedGroup>
        <OutlinedGroup legend="Mission">
          <NameField />
          <PlanetField />
        </OutlinedGroup>
      </FormPage>
    </FormProvider>
  );
}
