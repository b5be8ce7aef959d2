import type { ReactElement } from 'react';
import { PresetForm } from '@/components/timer/PresetForm';

/** Creates a preset from the widget editor, without leaving the Settings tab. */
export function WidgetPresetScreen(): ReactElement {
  return <PresetForm canStartUnsaved={false} />;
}
