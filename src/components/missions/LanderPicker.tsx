import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { LANDERS, type Lander } from '@/models/landers';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

/** Fits the longest lander name, so that large text reduces the column count. */
const MIN_CHIP_WIDTH_PT = 96;

interface Props {
  selectedId: string | null;
  onSelect: (lander: Lander) => void;
}

export function LanderPicker({ selectedId, onSelect }: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label="Lander" style={styles.grid}>
      {[...LANDERS].reverse().map((lander) => (
        <Touchable
          key={lander.id}
          role="radio"
          aria-checked={lander.id === selectedId}
          onPress={() => onSelect(lander)}
          style={[
            styles.chip,
            { minWidth: MIN_CHIP_WIDTH_PT * fontScale, backgroundColor: colors.surfaceVariant },
            lander.id === selectedId && selectedStyle,
          ]}
        >
          <Text variant="labelMedium">{lander.name}</Text>
          <MutedText variant="bodySmall">
            {new Date(lander.touchdownUtc).getUTCFullYear()}
          </MutedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: TOUCH_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.tight,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
});
