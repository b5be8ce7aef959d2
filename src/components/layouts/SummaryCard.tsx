import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';
import { BRAND } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';

interface SummaryColumnProps {
  label: string;
  value: string;
  detail: string;
  textAlign: 'left' | 'center' | 'right';
  /** Uses a smaller font, so that two long values fit side by side at 320 points. */
  isCompact?: boolean;
  valueTestID?: string;
  detailTestID?: string;
}

export function SummaryColumn({
  label,
  value,
  detail,
  textAlign,
  isCompact = false,
  valueTestID,
  detailTestID,
}: SummaryColumnProps): ReactElement {
  const textStyle = { color: BRAND.onFill, textAlign };
  return (
    <View accessible style={styles.column}>
      <Text variant="labelSmall" style={[textStyle, styles.label]}>
        {label}
      </Text>
      <Text
        testID={valueTestID}
        variant="headlineSmall"
        style={[textStyle, isCompact ? styles.compactValue : styles.value]}
      >
        {value}
      </Text>
      <Text testID={detailTestID} variant="bodySmall" style={textStyle}>
        {detail}
      </Text>
    </View>
  );
}

/** The filled card for a screen's key figures. Its `SummaryColumn` children wrap under large text. */
export function SummaryCard(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View {...props} style={styles.card} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.wideGap,
    borderRadius: RADIUS.panel,
    backgroundColor: BRAND.fill,
  },
  column: { flexGrow: 1, maxWidth: '100%' },
  label: { textTransform: 'uppercase' },
  value: { fontSize: 24, lineHeight: 32 },
  compactValue: { fontSize: 19, lineHeight: 28 },
});
