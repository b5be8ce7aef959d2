import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PLANET_IDS, planetName, type PlanetId } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { Touchable } from '../controls/Touchable';
import { Planet } from '../sky/Planet';
import { Sky } from '../sky/Sky';

interface Props {
  value: PlanetId;
  onChange: (planet: PlanetId) => void;
}

export function PlanetPicker({ value, onChange }: Props): ReactElement {
  return (
    <Sky style={styles.sky}>
      <View role="radiogroup" aria-label="Planet" style={styles.grid}>
        {PLANET_IDS.map((planet) => {
          const isChosen = planet === value;
          return (
            <Touchable
              key={planet}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(planet)}
              rippleColor={CHOSEN_FILL}
              style={[styles.cell, isChosen && styles.chosen]}
            >
              <Planet planet={planet} sizePt={34} />
              <Text
                variant={isChosen ? 'labelMedium' : 'bodySmall'}
                style={{ color: isChosen ? SKY.bright : SKY.label }}
              >
                {planetName(planet)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sky>
  );
}

const CHOSEN_FILL = `${SKY.accent}24`;

const styles = StyleSheet.create({
  sky: { borderRadius: RADIUS.card },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  cell: {
    minWidth: '25%',
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.tight,
    paddingVertical: SPACE.gap,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.group,
  },
  chosen: { borderColor: SKY.accent, backgroundColor: CHOSEN_FILL },
});
