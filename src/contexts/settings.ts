import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Settings, SettingsChange } from '@/models/settings';
import { useNotify } from './notices';
import { useServices } from './services';

/** Redraws the caller only when what it selects changes. */
export function useSettings<Selected>(select: (settings: Settings) => Selected): Selected {
  return useStore(useServices().settings.state, useShallow(select));
}

export function useChangeSettings(): (change: SettingsChange) => void {
  const { settings } = useServices();
  const notify = useNotify();
  return useCallback(
    (change) => {
      settings
        .change(change)
        .catch(() => notify('Your settings could not be saved. They hold until the app closes.'));
    },
    [settings, notify],
  );
}
