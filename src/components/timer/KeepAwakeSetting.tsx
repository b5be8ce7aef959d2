import type { ReactElement } from 'react';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import { Segmented } from '../forms/Segmented';
import { OutlinedGroup } from '../layouts/OutlinedGroup';

const LABEL = 'Screen during a session';

const OPTIONS = [
  { value: false, label: 'May sleep' },
  { value: true, label: 'Keep awake' },
];

export function KeepAwakeSetting(): ReactElement {
  const keepAwake = useSettings((settings) => settings.keepAwake);
  const changeSettings = useChangeSettings();
  return (
    <OutlinedGroup legend={LABEL}>
      <Segmented
        label={LABEL}
        options={OPTIONS}
        value={keepAwake}
        onChange={(value) => changeSettings({ keepAwake: value })}
      />
    </OutlinedGroup>
  );
}
