import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { planetName, type PlanetId } from '@/astronomy';
import { SPACE } from '@/constants/layout';
import { useTickUtcMs } from '@/contexts/ticker';
import { listOrbitFacts, type OrbitFact } from '@/format/orbit';
import { MutedText } from '../controls/MutedText';
import { OutlinedGroup } from '../layouts/OutlinedGroup';

const FactRow = memo(function FactRow({ label, value }: OrbitFact): ReactElement {
  return (
    <View accessible style={styles.row}>
      <MutedText style={styles.label}>{label}</MutedText>
      <Text variant="labelLarge">{value}</Text>
    </View>
  );
});

export function OrbitFacts({ planet }: { planet: PlanetId }): ReactElement {
  return (
    <OutlinedGroup legend={`${planetName(planet)} in its orbit`}>
      <View style={styles.rows}>
        {listOrbitFacts(planet, useTickUtcMs()).map((fact) => (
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
