import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { BRAND } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  tone?: 'filled' | 'outlined' | 'text' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Unlike Paper's button, its label wraps, so large text is never cut short. */
export function ActionButton({
  label,
  tone = 'filled',
  icon,
  style,
  ...rest
}: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  const { color, ...surface } = {
    filled: { color: BRAND.onFill, backgroundColor: BRAND.fill },
    outlined: { color: colors.primary, borderColor: colors.outline, borderWidth: 1 },
    text: { color: colors.primary },
    danger: { color: colors.onErrorContainer, backgroundColor: colors.errorContainer },
  }[tone];

  return (
    <Touchable {...rest} style={[styles.button, surface, style]}>
      {icon && <Icon name={icon} color={color} size={20} />}
      <Text variant="titleMedium" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
    minHeight: 48,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
