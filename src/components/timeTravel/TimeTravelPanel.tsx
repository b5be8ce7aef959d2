import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTravelPanelState } from '@/contexts/timeTravel';
import { useSkySize } from '@/hooks/useSkySize';
import type { TimeCycle } from '@/models/timeCycle';
import { Scrubber } from './Scrubber';
import { TimeStepper } from './TimeStepper';
import { TravelStatus } from './TravelStatus';

/** A `SkyPage` footer. It renders nothing while closed; Android's back button closes it. */
export function TimeTravelPanel({ cycle }: { cycle: TimeCycle }): ReactElement | null {
  const { colors } = useTheme();
  const { isWide, marginPt } = useSkySize();
  const [isOpen, setIsOpen] = useTravelPanelState();

  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsOpen(false);
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, setIsOpen]),
  );

  if (!isOpen) return null;
  return (
    <View
      role="group"
      aria-label="Time travel controls"
      style={[
        styles.panel,
        isWide ? [styles.card, { marginBottom: marginPt }] : styles.sheet,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.outlineVariant },
      ]}
    >
      <TravelStatus onClose={() => setIsOpen(false)} />
      <Scrubber cycle={cycle} />
      <View style={styles.steppers}>
        {cycle.steps.map((step) => (
          <TimeStepper key={step.label} {...step} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.wideGap },
  sheet: {
    paddingVertical: SPACE.gap,
    borderTopWidth: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  card: { borderWidth: 1, borderRadius: RADIUS.panel },
  steppers: { flexDirection: 'row', gap: SPACE.gap, marginTop: 6 },
});
