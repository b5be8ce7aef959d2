import { useEffect, useState, type ReactElement } from 'react';
import { Page } from '@/components/layouts/Page';
import { PresetForm } from '@/components/timer/PresetForm';
import { useServices } from '@/contexts/services';
import { useCollection } from '@/hooks/useCollection';
import type { ScreenProps } from '../routes';

export function EditPresetScreen({ navigation, route }: ScreenProps<'EditPreset'>): ReactElement {
  const { status, items } = useCollection(useServices().presets);
  const storedPreset = items.find(({ id }) => id === route.params.presetId);
  // Retains a deleted preset, so that its form stays mounted during the exit transition.
  const [preset, setPreset] = useState(storedPreset);
  if (storedPreset && storedPreset !== preset) setPreset(storedPreset);

  // A link can name a preset that does not exist. The list reports a failed read.
  const isMissing = !preset && status !== 'loading';
  useEffect(() => {
    if (isMissing) navigation.goBack();
  }, [isMissing, navigation]);

  if (!preset) return <Page title="Edit timer">{null}</Page>;
  return <PresetForm key={preset.id} preset={preset} />;
}
