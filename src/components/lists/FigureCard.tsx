import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { Icon } from '../controls/Icon';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

/** Below this window width, divided by the font scale, the figure moves above the text. */
const MIN_ROW_LAYOUT_WIDTH_PT = 250;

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
  const { width, fontScale } = useWindowDimensions();
  const layout = width / fontScale < MIN_ROW_LAYOUT_WIDTH_PT ? columnLayout : rowLayout;
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceVariant }]}>
      {stripeColor ? <View style={[styles.stripe, { backgroundColor: stripeColor }]} /> : null}
      <Touchable
        testID={testID}
        onPress={onPress}
        accessibilityHint={hint}
        style={[styles.body, !trailing && styles.bodyWithChevron]}
      >
        <View style={layout.content}>
          <View style={layout.lead}>{lead}</View>
          <View style={[layout.text, { borderColor: colors.outlineVariant }]}>
            <Text variant="titleMedium" maxFontSizeMultiplier={1.7}>
              {title}
            </Text>
            {children}
          </View>
        </View>
        {!trailing && <Icon name="chevron-right" color={colors.onSurfaceVariant} />}
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', flexDirection: 'row', borderRadius: RADIUS.card, overflow: 'hidden' },
  stripe: { width: 4 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
  },
  bodyWithChevron: { paddingRight: SPACE.gap },
  unit: { textTransform: 'uppercase' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACE.gap },
});

const rowLayout = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  lead: { minWidth: 82, alignItems: 'center', paddingHorizontal: 6 },
  text: { flex: 1, borderLeftWidth: 1, paddingLeft: SPACE.wideGap },
});

const columnLayout = StyleSheet.create({
  content: { flex: 1, gap: SPACE.tight, paddingLeft: SPACE.wideGap },
  lead: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  text: { borderTopWidth: 1, paddingTop: SPACE.tight },
});
