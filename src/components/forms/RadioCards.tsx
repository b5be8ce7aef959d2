import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { Icon } from '../controls/Icon';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

export interface RadioOption<Value> {
  value: Value;
  label: string;
  description?: string;
  picture?: ReactNode;
}

interface CardProps extends Omit<RadioOption<unknown>, 'value'> {
  isChosen: boolean;
  onPress: () => void;
}

export function RadioCard({
  label,
  description,
  picture,
  isChosen,
  onPress,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.card,
        {
          backgroundColor: colors.surfaceVariant,
          borderColor: isChosen ? colors.primary : colors.surfaceVariant,
        },
      ]}
    >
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
    </Touchable>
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
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 10,
    paddingVertical: SPACE.gap,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
