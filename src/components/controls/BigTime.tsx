import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useIsLargeWindow } from '@/hooks/useIsLargeWindow';

/** A digit of Nunito Bold, as a share of the font size. Colons are narrower. */
const DIGIT_WIDTH_EM = 0.6;
const REGULAR_METRICS = { minColumnWidthPt: 288, maxFontSizePt: 54, lineHeight: 60 };
const LARGE_METRICS = { minColumnWidthPt: 400, maxFontSizePt: 80, lineHeight: 92 };

interface Props {
  digits: string;
  /** AM or PM. */
  period?: string | null;
  testID?: string;
}

/** A screen's main time. It is already as large as fits, so it ignores the system's text size. */
export function BigTime({ digits, period, testID }: Props): ReactElement {
  const { minColumnWidthPt, maxFontSizePt, lineHeight } = useIsLargeWindow()
    ? LARGE_METRICS
    : REGULAR_METRICS;
  const lengthEm = (digits.length + (period ? 1 : 0)) * DIGIT_WIDTH_EM;
  const fontSize = Math.min(maxFontSizePt, Math.floor(minColumnWidthPt / lengthEm));
  return (
    <View testID={testID} style={styles.row}>
      <Text variant="displayLarge" allowFontScaling={false} style={{ fontSize, lineHeight }}>
        {digits}
      </Text>
      {period ? <Text variant="titleLarge" allowFontScaling={false}>{` ${period}`}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
});
