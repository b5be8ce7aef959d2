import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { PresetsPage } from '@/components/timer/PresetsPage';
import { useActiveSession } from '@/contexts/session';
import type { ScreenProps } from '../routes';

/** The presets, pushed over an active session. Closes when that session ends or is replaced. */
export function PresetsScreen({ navigation }: ScreenProps<'Presets'>): ReactElement {
  const activeSessionId = useActiveSession()?.id;
  const [initialSessionId] = useState(activeSessionId);
  const shouldClose = useIsFocused() && activeSessionId !== initialSessionId;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return (
    <PresetsPage
      title="All timers"
      onAdd={() => navigation.navigate('NewPreset')}
      onEdit={(presetId) => navigation.navigate('EditPreset', { presetId })}
    />
  );
}
