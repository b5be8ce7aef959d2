import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

export interface TouchableProps extends Omit<TouchableRippleProps, 'children' | 'style'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Paper's ripple with any number of children; a button unless given another role. */
export function Touchable({ children, style, ...rest }: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      borderless
      {...rest}
      style={[style, rest.disabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});
