import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider, type ProviderProps } from 'react-native-paper';
import { Icon, type IconName } from '@/components/controls/Icon';
import { useSettings } from '@/contexts/settings';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { paperTheme } from './theme';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => <Icon name={name as IconName} color={color} size={size} />,
};

export function Themed({ children }: PropsWithChildren): ReactElement {
  const choice = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(() => paperTheme(isDark, isMotionReduced), [isDark, isMotionReduced]);

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {/* PaperProvider resets the animation scale of a theme that it is given. */}
      <ThemeProvider theme={theme}>
        <StatusBar style="light" />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
