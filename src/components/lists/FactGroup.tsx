import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { MutedText } from '../controls/MutedText';
import { OutlinedGroup } from '../layouts/OutlinedGroup';

interface Fact {
  label: string;
  value: string;
}

const FactRow = memo(function FactRow({ label, value }: Fact): ReactElement {
  return (
    <View accessible style={styles.row}>
      <MutedText style={styles.label}>{label}</MutedText>
      <Text variant="labelLarge">{value}</Text>
    </View>
  );
});

export function FactGroup({ legend, facts }: { legend: string; facts: Fact[] }): ReactElement {
  return (
    <OutlinedGroup legend={legend}>
      <View style={styles.rows}>
        {facts.map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </View>
    </OutlinedGroup>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  label: { flex: 1 },
});
