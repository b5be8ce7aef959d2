import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { MutedText } from '../controls/MutedText';

export interface PageHeadingProps {
  heading: string;
  subtitle: string;
}

export function PageHeading({ heading, subtitle }: PageHeadingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Text
        role="heading"
        aria-level={2}
        variant="headlineMedium"
        maxFontSizeMultiplier={1.25}
        style={{ color: colors.primary }}
      >
        {heading}
      </Text>
      <MutedText>{subtitle}</MutedText>
      <Divider bold style={styles.divider} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: SPACE.gutter },
});
