import type { ReactElement } from 'react';
import { PresetForm } from '@/components/timer/PresetForm';

export function NewPresetScreen(): ReactElement {
  return <PresetForm />;
}
