import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';
import { bindKeys } from './keys';

export interface TouchableProps extends Omit<
  TouchableRippleProps,
  'children' | 'style' | 'onPress'
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Paper's ripple with any number of children; a button unless given another role. */
export function Touchable({ children, style, ...rest }: TouchableProps): ReactElement {
  // A hardware keyboard's Space key presses only buttons by default.
  const keyProps = rest.role === 'radio' && rest.onPress ? bindKeys({ ' ': rest.onPress }) : null;
  return (
    <TouchableRipple
      role="button"
      borderless
      {...keyProps}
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
