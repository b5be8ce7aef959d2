import type { ReactElement } from 'react';
import { AppearanceCards } from '@/components/forms/AppearanceCards';
import { RadioCards } from '@/components/forms/RadioCards';
import { Segmented } from '@/components/forms/Segmented';
import { OutlinedGroup } from '@/components/layouts/OutlinedGroup';
import { Page } from '@/components/layouts/Page';
import { ScrollBody } from '@/components/layouts/ScrollBody';
import { LinkCard } from '@/components/lists/LinkCard';
import { KeepAwakeSetting } from '@/components/timer/KeepAwakeSetting';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import { formatDayLength, formatStretchedSecond, HOUR_MODE_NAMES } from '@/format/clock';
import type { ScreenProps } from '../routes';

const HOUR_MODE_OPTIONS = [
  {
    value: 'stretched',
    label: HOUR_MODE_NAMES.stretched,
    description: `Every day has 24 hours. A second on Mars lasts ${formatStretchedSecond('mars')} of ours.`,
  },
  {
    value: 'earthSecond',
    label: HOUR_MODE_NAMES.earthSecond,
    description: `A day runs as long as it takes. On Mars it ends at ${formatDayLength('mars')}.`,
  },
] as const;

const CLOCK_OPTIONS = [
  { value: true, label: '24-hour' },
  { value: false, label: '12-hour' },
];

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'theme-light-dark' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const settings = useSettings(({ hourMode, clock24, theme }) => ({ hourMode, clock24, theme }));
  const change = useChangeSettings();

  return (
    <Page title="Settings">
      <ScrollBody
        secondColumn={
          <>
            <OutlinedGroup legend="Planets">
              <AppearanceCards />
            </OutlinedGroup>
            <LinkCard
              icon="information-outline"
              title="About Othernoon"
              description="Method, accuracy, sources and privacy"
              onPress={() => navigation.navigate('About')}
            />
          </>
        }
      >
        <OutlinedGroup legend="Clock">
          <RadioCards
            label="Hour mode"
            options={HOUR_MODE_OPTIONS}
            value={settings.hourMode}
            onChange={(hourMode) => change({ hourMode })}
          />
          <Segmented
            label="Time format"
            options={CLOCK_OPTIONS}
            value={settings.clock24}
            onChange={(clock24) => change({ clock24 })}
          />
        </OutlinedGroup>
        <OutlinedGroup legend="Theme">
          <Segmented
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => change({ theme })}
          />
        </OutlinedGroup>
        <KeepAwakeSetting />
        <LinkCard
          testID="settings-widgets"
          icon="widgets-outline"
          title="Widgets"
          description="Dials, orbits and timers for your Home Screen"
          onPress={() => navigation.navigate('Widgets')}
        />
      </ScrollBody>
    </Page>
  );
}
