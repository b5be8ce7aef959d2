import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';

const LEGEND_RISE_PT = 11;

interface Props {
  legend: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function OutlinedGroup({ legend, style, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { borderColor: colors.outline }, style]}>
      <Text
        role="heading"
        aria-level={2}
        variant="labelLarge"
        style={[styles.legend, { color: colors.primary, backgroundColor: colors.background }]}
      >
        {legend}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: SPACE.wideGap,
    marginTop: LEGEND_RISE_PT,
    paddingHorizontal: SPACE.wideGap,
    paddingBottom: SPACE.wideGap,
    borderWidth: 1,
    borderRadius: RADIUS.group,
  },
  // In the flow, so that a large or wrapped legend pushes the content down.
  legend: {
    alignSelf: 'flex-start',
    marginTop: -LEGEND_RISE_PT,
    marginBottom: -6,
    marginLeft: -SPACE.tight,
    paddingHorizontal: SPACE.tight,
  },
});
