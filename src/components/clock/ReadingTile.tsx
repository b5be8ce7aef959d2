import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS } from '@/constants/layout';
import type { ReadingId, ReadingText } from '@/format/readings';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

/** Holds the longest figure, so a row takes three tiles, or fewer if the text is large. */
const MIN_WIDTH_PT = 104;

interface Props extends ReadingText {
  id: ReadingId;
  onPress: (id: ReadingId) => void;
}

export const ReadingTile = memo(function ReadingTile({
  id,
  label,
  prefix,
  figure,
  detail,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      onPress={() => onPress(id)}
      accessibilityHint="Explains this reading"
      style={[
        styles.tile,
        { minWidth: MIN_WIDTH_PT * fontScale, backgroundColor: colors.surfaceVariant },
      ]}
    >
      <MutedText variant="labelSmall" style={styles.label}>
        {label}
      </MutedText>
      <Text variant="titleMedium" style={styles.figure}>
        {prefix}
        <Text testID={id} variant="titleMedium" style={styles.figure}>
          {figure}
        </Text>
      </Text>
      <MutedText variant="bodySmall" style={styles.detail}>
        {detail}
      </MutedText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADIUS.card,
  },
  label: { textTransform: 'uppercase', textAlign: 'center' },
  figure: { fontSize: 17, textAlign: 'center' },
  detail: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
