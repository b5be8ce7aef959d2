import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { MutedText } from '../controls/MutedText';

/** A longer value, such as a mission's name, uses smaller type so that its words stay whole. */
const MAX_HEADLINE_LENGTH = 18;

export interface KeyValueProps {
  value: string;
  caption?: string;
}

/** What a dialog is about, large in an outlined box. */
export function KeyValue({ value, caption }: KeyValueProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { borderColor: colors.primary }]}>
      <Text
        variant={value.length > MAX_HEADLINE_LENGTH ? 'titleLarge' : 'headlineMedium'}
        maxFontSizeMultiplier={1.15}
        style={[styles.words, { color: colors.primary }]}
      >
        {value}
      </Text>
      {caption ? <MutedText style={styles.words}>{caption}</MutedText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: SPACE.wideGap, borderWidth: 2, borderRadius: RADIUS.card },
  words: { textAlign: 'center' },
});
