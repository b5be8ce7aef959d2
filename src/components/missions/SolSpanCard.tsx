import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { BRAND } from '@/constants/colors';
import { formatUtcDate, formatUtcTime } from '@/format/instant';
import { useTimeFormat } from '@/hooks/useMissions';
import type { SolSpan } from '@/models/sols';
import { SummaryCard } from '../layouts/SummaryCard';

interface BoundaryProps {
  label: string;
  utcMs: number;
  textAlign: 'left' | 'right';
  testID: string;
}

function Boundary({ label, utcMs, textAlign, testID }: BoundaryProps): ReactElement {
  const { clock24 } = useTimeFormat();
  const textStyle = { color: BRAND.onFill, textAlign };
  return (
    <View accessible testID={testID} style={styles.boundary}>
      <Text variant="labelSmall" style={[styles.label, textStyle]}>
        {label}
      </Text>
      <Text variant="titleLarge" style={[styles.date, textStyle]}>
        {formatUtcDate(utcMs)}
      </Text>
      <Text variant="bodyMedium" style={textStyle}>
        {formatUtcTime(utcMs, clock24, 'seconds')}
      </Text>
    </View>
  );
}

export function SolSpanCard({ sol, span }: { sol: number; span: SolSpan }): ReactElement {
  return (
    <SummaryCard aria-live="polite">
      <Boundary
        testID="sol-start"
        label={`Sol ${sol} begins`}
        utcMs={span.firstUtcMs}
        textAlign="left"
      />
      <Boundary testID="sol-end" label="Ends" utcMs={span.lastUtcMs} textAlign="right" />
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  boundary: { flexGrow: 1 },
  label: { textTransform: 'uppercase' },
  date: { fontSize: 20 },
});
