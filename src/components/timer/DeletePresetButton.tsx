import { useState, type ReactElement } from 'react';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { formatBothLengths, sessionTitle } from '@/format/session';
import type { FormExit } from '@/hooks/useFormExit';
import { planOf, type Preset } from '@/models/preset';
import { RoundButton } from '../controls/RoundButton';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface Props {
  preset: Preset;
  exit: FormExit;
}

export function DeletePresetButton({ preset, exit }: Props): ReactElement {
  const { presets } = useServices();
  const hourMode = useSettings((settings) => settings.hourMode);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const plan = planOf(preset, hourMode);

  function deletePreset(): void {
    setIsDialogOpen(false);
    void exit.leaveAfter(
      () => presets.remove(preset.id),
      'The timer could not be deleted. Try again.',
    );
  }

  return (
    <>
      <RoundButton
        icon="delete-outline"
        label="Delete timer"
        tone="onDark"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete this timer?"
          message="A widget that uses it will ask you to choose another."
          keyValue={{ value: sessionTitle(plan), caption: formatBothLengths(plan) }}
          confirmLabel="Delete"
          isDestructive
          onCancel={() => setIsDialogOpen(false)}
          onConfirm={deletePreset}
        />
      )}
    </>
  );
}
