import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { HOUR_MODE_NAMES } from '@/format/clock';
import { parsePlanetMinutes } from '@/format/planetMinutes';
import { formatEarthEquivalent, formatPlanetLength } from '@/format/session';
import type { SessionLength } from '@/models/session';
import { MutedText } from '../controls/MutedText';

/** The preview is in the form's fixed footer, where larger text would cover the fields. */
const MAX_FONT_SCALE = 1.2;

interface Props extends Omit<SessionLength, 'planetMinutes'> {
  /** The content of the minutes input. */
  text: string;
}

export function LengthPreview({ planet, hourMode, text }: Props): ReactElement {
  const { colors } = useTheme();
  const parsed = parsePlanetMinutes(text);
  const length = parsed.ok ? { planet, hourMode, planetMinutes: parsed.value } : null;
  const backgroundColor = length ? colors.primaryContainer : colors.surfaceVariant;

  return (
    <View accessible aria-live="polite" style={[styles.card, { backgroundColor }]}>
      {length && (
        <Text
          testID="preset-earth-length"
          variant="titleLarge"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.text, { color: colors.onPrimaryContainer }]}
        >
          {formatEarthEquivalent(length)}
        </Text>
      )}
      <MutedText variant="bodySmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        {length
          ? `${formatPlanetLength(length)} · ${HOUR_MODE_NAMES[hourMode]}`
          : 'Enter the minutes to see their length on Earth.'}
      </MutedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 58,
    justifyContent: 'center',
    padding: SPACE.tight,
    borderRadius: RADIUS.card,
  },
  text: { textAlign: 'center' },
});
