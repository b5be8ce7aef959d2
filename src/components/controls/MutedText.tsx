import type { ComponentProps, ReactElement } from 'react';
import { Text, useTheme } from 'react-native-paper';

export function MutedText({
  variant = 'bodyMedium',
  style,
  ...rest
}: ComponentProps<typeof Text>): ReactElement {
  const { colors } = useTheme();
  return <Text {...rest} variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} />;
}
