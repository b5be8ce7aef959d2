import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BRAND } from '@/constants/colors';
import { RADIUS, TOUCH_TARGET_PT } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader calls it. */
  label: string;
  tone?: 'tonal' | 'filled' | 'plain' | 'onDark';
}

export function RoundButton({
  icon,
  label,
  tone = 'tonal',
  style,
  ...rest
}: RoundButtonProps): ReactElement {
  const { colors } = useTheme();
  const { color, ...surface } = {
    tonal: { color: colors.primary, backgroundColor: colors.surfaceVariant },
    filled: { color: BRAND.onFill, backgroundColor: BRAND.fill },
    plain: { color: colors.primary },
    onDark: { color: BRAND.onFill },
  }[tone];

  return (
    <Touchable
      {...rest}
      aria-label={label}
      rippleColor={`${color}33`}
      style={[styles.button, surface, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
