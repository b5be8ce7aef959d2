import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

/** A digit of Nunito Bold, as a share of the font size. Colons are narrower. */
const DIGIT_WIDTH_EM = 0.6;
const NARROWEST_COLUMN_PT = 288;
const LARGEST_PT = 54;

interface Props {
  digits: string;
  /** AM or PM. */
  period?: string | null;
  testID?: string;
}

/** A screen's main time. It is already as large as fits, so it ignores the system's text size. */
export function BigTime({ digits, period, testID }: Props): ReactElement {
  const lengthEm = (digits.length + (period ? 1 : 0)) * DIGIT_WIDTH_EM;
  const fontSize = Math.min(LARGEST_PT, Math.floor(NARROWEST_COLUMN_PT / lengthEm));
  return (
    <Text
      testID={testID}
      variant="displayLarge"
      allowFontScaling={false}
      style={[styles.time, { fontSize }]}
    >
      {digits}
      {period ? (
        <Text
          variant="titleLarge"
          allowFontScaling={false}
          style={styles.time}
        >{` ${period}`}</Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  time: { textAlign: 'center', lineHeight: 62 },
});
