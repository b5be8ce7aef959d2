import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Icon } from '@/components/controls/Icon';
import { EmptyState } from '@/components/lists/EmptyState';
import { SKY } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { useTravelTo } from '@/contexts/timeTravel';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        picture={<Icon name="satellite-uplink" size={64} color={SKY.sunlight} />}
        title="Something went wrong"
        message="Your missions, timers and settings are safe, and a session under way keeps running."
        action={{ label: 'Try again', icon: 'refresh', onPress: () => resetErrorBoundary() }}
      />
    </ScrollView>
  );
}

export function Recovery({ children }: PropsWithChildren): ReactElement {
  const travelTo = useTravelTo();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => travelTo(null)}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.section },
});
