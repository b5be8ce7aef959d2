import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS } from '@/constants/layout';
import type { ReadingId, ReadingText } from '@/format/readings';
import { useIsLargeWindow } from '@/hooks/useIsLargeWindow';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

/** Holds the longest figure, so a row takes three tiles, or fewer if the text is large. */
const MIN_WIDTH_PT = { regular: 104, large: 124 };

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
  const isLarge = useIsLargeWindow();
  const sizes = isLarge ? largeSizes : regularSizes;
  const minWidth = (isLarge ? MIN_WIDTH_PT.large : MIN_WIDTH_PT.regular) * fontScale;
  return (
    <Touchable
      onPress={() => onPress(id)}
      accessibilityHint="Explains this reading"
      style={[styles.tile, sizes.tile, { minWidth, backgroundColor: colors.surfaceVariant }]}
    >
      <MutedText variant="labelSmall" style={styles.label}>
        {label}
      </MutedText>
      <Text variant="titleMedium" style={[styles.centred, sizes.figure]}>
        {prefix}
        <Text testID={id} variant="titleMedium" style={sizes.figure}>
          {figure}
        </Text>
      </Text>
      <MutedText variant="bodySmall" style={[styles.centred, sizes.detail]}>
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
    borderRadius: RADIUS.card,
  },
  label: { textTransform: 'uppercase', textAlign: 'center' },
  centred: { textAlign: 'center' },
});

const regularSizes = StyleSheet.create({
  tile: { paddingVertical: 4 },
  figure: { fontSize: 17 },
  detail: { fontSize: 12, lineHeight: 16 },
});

const largeSizes = StyleSheet.create({
  tile: { paddingVertical: 12 },
  figure: { fontSize: 20, lineHeight: 28 },
  detail: { fontSize: 13, lineHeight: 18 },
});
