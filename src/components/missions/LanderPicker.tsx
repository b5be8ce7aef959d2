import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, TOUCH_TARGET_PT } from '@/constants/layout';
import { LANDERS, type Lander } from '@/models/landers';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

/** The longest lander name and the border, as a multiple of the font size. */
const MIN_CHIP_WIDTH_EM = 6.9;
/** Below this window width, three columns need a smaller font. */
const NARROW_WIDTH_PT = 360;

interface Props {
  selectedId: string | null;
  onSelect: (lander: Lander) => void;
}

export function LanderPicker({ selectedId, onSelect }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = width < NARROW_WIDTH_PT ? 12 : 13;
  const minWidth = MIN_CHIP_WIDTH_EM * fontSize * fontScale;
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
            { minWidth, backgroundColor: colors.surfaceVariant },
            lander.id === selectedId && selectedStyle,
          ]}
        >
          <Text variant="labelMedium" style={{ fontSize }}>
            {lander.name}
          </Text>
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
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.button,
  },
});
