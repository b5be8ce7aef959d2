import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS } from '@/constants/layout';
import { useTravelBy } from '@/contexts/timeTravel';
import type { TimeStep } from '@/models/timeCycle';
import { StepButton } from '../controls/StepButton';

export function TimeStepper({ label, apply }: TimeStep): ReactElement {
  const { colors } = useTheme();
  const travelBy = useTravelBy();
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background }]}>
      <StepButton
        icon="minus"
        tone="plain"
        label={`Back ${label}`}
        onStep={() => travelBy((utcMs) => apply(utcMs, -1))}
      />
      <Text aria-hidden variant="labelLarge" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
      <StepButton
        icon="plus"
        tone="plain"
        label={`Forward ${label}`}
        onStep={() => travelBy((utcMs) => apply(utcMs, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  label: { flex: 1, textAlign: 'center' },
});
