import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { planetName } from '@/astronomy';
import { RADIUS, SPACE } from '@/constants/layout';
import { formatBothLengths, formatEarthEquivalent, formatEarthLength } from '@/format/session';
import { suggestedPlanetMinutes } from '@/models/preset';
import type { SessionLength } from '@/models/session';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { FieldNote } from '../forms/FieldNote';

interface Props extends Omit<SessionLength, 'planetMinutes'> {
  selectedMinutes: number | null;
  onSelect: (planetMinutes: number) => void;
}

export function MinuteSuggestions({
  planet,
  hourMode,
  selectedMinutes,
  onSelect,
}: Props): ReactElement {
  const { colors } = useTheme();
  const suggestions = suggestedPlanetMinutes(planet, hourMode);
  // On Mercury and Venus, one stretched minute already exceeds every suggested length.
  if (suggestions.length === 1) {
    const oneMinute = formatEarthEquivalent({ planet, hourMode, planetMinutes: 1 });
    return <FieldNote hint={`One ${planetName(planet)} minute lasts ${oneMinute}.`} />;
  }

  return (
    <View role="radiogroup" aria-label="Suggested lengths" style={styles.row}>
      {suggestions.map((planetMinutes) => {
        const length = { planet, hourMode, planetMinutes };
        const isSelected = planetMinutes === selectedMinutes;
        const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        const backgroundColor = isSelected ? colors.primaryContainer : colors.surfaceVariant;
        const borderColor = isSelected ? colors.primary : backgroundColor;
        return (
          <Touchable
            key={planetMinutes}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatBothLengths(length)}
            onPress={() => onSelect(planetMinutes)}
            style={[styles.chip, { backgroundColor, borderColor }]}
          >
            <Text variant="titleMedium" style={{ color }}>
              {planetMinutes}
            </Text>
            <View style={styles.earthLength}>
              <Icon name="earth" color={color} size={13} />
              <Text variant="bodySmall" style={{ color }}>
                {formatEarthLength(length)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  chip: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: SPACE.tight,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  earthLength: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
});
