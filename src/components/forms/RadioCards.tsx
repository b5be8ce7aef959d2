import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { Icon } from '../controls/Icon';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

export const RADIO_CARD_BORDER_PT = 2;

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
  picture?: ReactNode;
}

export interface RadioState {
  isChosen: boolean;
  onPress: () => void;
}

interface FrameProps extends RadioState {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RadioCardFrame({ isChosen, onPress, style, children }: FrameProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = isChosen ? colors.primary : colors.surfaceVariant;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.frame, { backgroundColor: colors.surfaceVariant, borderColor }, style]}
    >
      {children}
    </Touchable>
  );
}

function RadioCard({
  label,
  description,
  picture,
  isChosen,
  onPress,
}: Omit<RadioOption<unknown>, 'value'> & RadioState): ReactElement {
  const { colors } = useTheme();
  return (
    <RadioCardFrame isChosen={isChosen} onPress={onPress} style={styles.card}>
      <Icon
        name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={isChosen ? colors.primary : colors.onSurfaceVariant}
        size={22}
      />
      <View style={styles.words}>
        <Text variant="titleMedium">{label}</Text>
        {description ? <MutedText variant="bodySmall">{description}</MutedText> : null}
      </View>
      {picture}
    </RadioCardFrame>
  );
}

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioCards<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: own, ...card }) => (
        <RadioCard key={own} {...card} isChosen={own === value} onPress={() => onChange(own)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.gap },
  frame: { borderWidth: RADIO_CARD_BORDER_PT, borderRadius: RADIUS.card },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 10,
    paddingVertical: SPACE.gap,
  },
  words: { flex: 1 },
});
