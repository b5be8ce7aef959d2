import type { ReactElement } from 'react';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { formatBothLengths, sessionTitle } from '@/format/session';
import type { FormExit } from '@/hooks/useFormExit';
import { planOf, type Preset } from '@/models/preset';
import { DeleteButton } from '../modals/DeleteButton';

const FAILURE_MESSAGE = 'The timer could not be deleted. Try again.';

interface Props {
  preset: Preset;
  exit: FormExit;
}

export function DeletePresetButton({ preset, exit }: Props): ReactElement {
  const { presets } = useServices();
  const hourMode = useSettings((settings) => settings.hourMode);
  const plan = planOf(preset, hourMode);
  return (
    <DeleteButton
      noun="timer"
      message="A widget that uses it will ask you to choose another."
      keyValue={{ value: sessionTitle(plan), caption: formatBothLengths(plan) }}
      onDelete={() => void exit.leaveAfter(() => presets.remove(preset.id), FAILURE_MESSAGE)}
    />
  );
}
