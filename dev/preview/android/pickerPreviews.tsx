// The page that scripts/buildWidgetPreviews.ts captures for the launcher's widget picker.
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { getWidgetContent } from '@/format/widget/getWidgetContent';
import type { Preset } from '@/models/preset';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { WIDGET_KINDS } from '@/models/widget';
import { buildWidgetSnapshot, type WidgetConfig } from '@/models/widgetConfig';
import { WidgetTreeView } from './WidgetTreeView';

/** Mid-afternoon at Mars's prime meridian, so most of the globe is lit. */
const SAMPLE_INSTANT = '2026-03-09T09:00:00Z';
const FRAME = { widthDp: 170, heightDp: 210, fontScale: 1 };

const SAMPLE_PRESET: Preset = {
  id: 'sample',
  planet: 'jupiter',
  planetMinutes: 60,
  label: 'Deep work',
  createdAt: SAMPLE_INSTANT,
};

function PickerPreviews(): ReactElement[] {
  const configs = WIDGET_KINDS.map((kind): WidgetConfig => ({
    id: kind,
    kind,
    slot: 1,
    planet: 'mars',
    hourMode: 'stretched',
    presetId: SAMPLE_PRESET.id,
  }));
  const snapshot = buildWidgetSnapshot(configs, [SAMPLE_PRESET], DEFAULT_SETTINGS);
  return configs.map((config) => (
    <div key={config.id} id={config.kind} style={{ width: FRAME.widthDp }}>
      <WidgetTreeView
        content={getWidgetContent(config, { snapshot }, Date.parse(SAMPLE_INSTANT))}
        frame={FRAME}
      />
    </div>
  ));
}

AppRegistry.registerComponent('main', () => PickerPreviews);
AppRegistry.runApplication('main', { rootTag: document.getElementById('root') });
