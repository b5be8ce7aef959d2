import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Page } from '@/components/layouts/Page';
import { PresetsPage } from '@/components/timer/PresetsPage';
import { SessionPage } from '@/components/timer/SessionPage';
import { BRAND } from '@/constants/colors';
import { useActiveSession, useSessionState } from '@/contexts/session';
import type { ScreenProps } from '../routes';

/** The tab's root: the active session, or the presets if there is none. */
export function TimerScreen({ navigation }: ScreenProps<'Timer'>): ReactElement {
  const isLoaded = useSessionState((state) => state.isLoaded);
  const session = useActiveSession();

  if (!isLoaded) {
    return (
      <Page title="Timer">
        <ActivityIndicator
          aria-label="Loading"
          color={BRAND.fill}
          style={StyleSheet.absoluteFill}
        />
      </Page>
    );
  }
  if (session) {
    return <SessionPage session={session} onOpenPresets={() => navigation.navigate('Presets')} />;
  }
  return (
    <PresetsPage
      title="Timer"
      onAdd={() => navigation.navigate('NewPreset')}
      onEdit={(presetId) => navigation.navigate('EditPreset', { presetId })}
    />
  );
}
