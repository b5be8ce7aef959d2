import { Appearance } from 'react-native';
import type { SettingsStore } from '@/services/settingsStore';

/** Applies the theme setting to what the system draws: the keyboard, pickers and text menus. */
export function syncColorScheme(settings: SettingsStore): void {
  settings.state.subscribe(({ theme }, previous) => {
    if (theme === previous.theme) return;
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  });
}
