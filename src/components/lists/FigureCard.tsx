import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { Icon } from '../controls/Icon';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

/** The big number of a card, over its unit. */
export function Figure({
  value,
  unit,
  testID,
}: {
  value: string;
  unit: string;
  testID?: string;
}): ReactElement {
  return (
    <>
      <Text testID={testID} variant="headlineSmall" maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      <MutedText variant="labelSmall" maxFontSizeMultiplier={1.4} style={styles.unit}>
        {unit}
      </MutedText>
    </>
  );
}

interface Props {
  /** Left of the rule: a `Figure` or a small picture. */
  lead: ReactNode;
  title: string;
  /** Lines under the title. */
  children?: ReactNode;
  stripeColor?: string;
  onPress: () => void;
  /** Tells a screen reader what a press does. */
  hint?: string;
  /** Buttons of their own, in place of the chevron. */
  trailing?: ReactNode;
  testID?: string;
}

export function FigureCard({
  lead,
  title,
  children,
  stripeColor,
  onPress,
  hint,
  trailing,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
      {stripeColor ? <View style={[styles.stripe, { backgroundColor: stripeColor }]} /> : null}
      <Touchable testID={testID} onPress={onPress} accessibilityHint={hint} style={styles.body}>
        <View style={styles.lead}>{lead}</View>
        <View style={[styles.words, { borderColor: colors.outlineVariant }]}>
          <Text variant="titleMedium">{title}</Text>
          {children}
        </View>
        {!trailing && <Icon name="chevron-right" color={colors.onSurfaceVariant} />}
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: RADIUS.card, overflow: 'hidden' },
  stripe: { width: 4 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingRight: SPACE.gap,
  },
  lead: { minWidth: 78, alignItems: 'center', paddingHorizontal: 10 },
  unit: { textTransform: 'uppercase' },
  words: { flex: 1, borderLeftWidth: 1, paddingLeft: SPACE.wideGap },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.gap },
});
