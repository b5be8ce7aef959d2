import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { loadAsync } from 'expo-font';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ICON_FONT } from '@/components/controls/Icon';
import { FONT } from '@/constants/layout';
import { DialogCountProvider } from '@/contexts/dialogs';
import { NoticeProvider } from '@/contexts/notices';
import { ServicesContext } from '@/contexts/services';
import { TimeTravelProvider } from '@/contexts/timeTravel';
import type { Services } from '@/services/services';
import { Recovery } from './Recovery';
import { Shell } from './Shell';
import { Themed } from './Themed';

const FONTS = { [FONT.regular]: Nunito_400Regular, [FONT.bold]: Nunito_700Bold, ...ICON_FONT };

interface Props {
  services: Services;
}

/** Also wraps Android's widget configuration screen, which is a separate React root. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<Props>): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void Promise.allSettled([loadAsync(FONTS), services.settings.load()]).then(() =>
      setIsReady(true),
    );
  }, [services]);

  // The splash screen stays until something is drawn.
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <NoticeProvider>
          <DialogCountProvider>
            <TimeTravelProvider>
              <Themed>
                <Recovery>{children}</Recovery>
              </Themed>
            </TimeTravelProvider>
          </DialogCountProvider>
        </NoticeProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

export function App({ services }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <Shell />
    </AppProviders>
  );
}
