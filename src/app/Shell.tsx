import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { BehindDialogs } from '@/components/modals/BehindDialogs';
import { NoticeBar } from '@/components/navigation/NoticeBar';
import { SessionHost } from '@/components/timer/SessionHost';
import { useHasPainted } from '@/hooks/useHasPainted';
import { useWidgetSync } from '@/hooks/useWidgetSync';
import { LINKING } from './routes';
import { Tabs } from './Tabs';
import { navigationTheme } from './theme';

const DOCUMENT_TITLE = { enabled: false };

/** A component of its own, so that a foreground change does not re-render the navigators. */
function WidgetSync(): null {
  useWidgetSync();
  return null;
}

/** Mounted after the first frame, because these open the database and load their own modules. */
function DeferredHosts(): ReactElement | null {
  const hasPainted = useHasPainted();
  if (!hasPainted) return null;
  return (
    <>
      <SessionHost />
      <WidgetSync />
      <NoticeBar />
    </>
  );
}

export function Shell(): ReactElement {
  const paper = useTheme();
  const theme = useMemo(() => navigationTheme(paper), [paper]);
  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={DOCUMENT_TITLE}>
      <BehindDialogs>
        <Tabs />
      </BehindDialogs>
      <DeferredHosts />
    </NavigationContainer>
  );
}
