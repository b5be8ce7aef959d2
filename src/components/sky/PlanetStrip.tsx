import type { ComponentType, ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PLANET_IDS, planetName, type PlanetId } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { Planet } from './Planet';

export const STRIP_HEIGHT_PT = 76;

interface Props {
  selected: PlanetId;
  onSelect: (planet: PlanetId) => void;
  widthPt: number;
  /** The words under a planet. A component, so that it can tick without redrawing the strip. */
  Caption: ComponentType<{ planet: PlanetId }>;
}

export function PlanetStrip({ selected, onSelect, widthPt, Caption }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Planet" style={[styles.strip, { width: widthPt }]}>
      {PLANET_IDS.map((planet) => (
        <Pressable
          key={planet}
          testID={`planet-${planet}`}
          role="radio"
          aria-checked={planet === selected}
          aria-label={planetName(planet)}
          onPress={() => onSelect(planet)}
          style={styles.cell}
        >
          <View style={styles.planet}>
            <Planet planet={planet} sizePt={planet === selected ? 42 : 26} />
          </View>
          <Text variant="bodySmall" style={styles.caption}>
            <Caption planet={planet} />
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', height: STRIP_HEIGHT_PT },
  cell: { flex: 1, alignItems: 'center' },
  planet: { flex: 1, justifyContent: 'center' },
  caption: { color: SKY.label },
});
