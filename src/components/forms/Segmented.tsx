import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { Icon, type IconName } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Paper's segmented buttons are under 44 points high and cut long labels short. */
export function Segmented<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }]}
    >
      {options.map((option, index) => {
        const isChosen = option.value === value;
        const color = isChosen ? colors.onPrimaryContainer : colors.onSurface;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
              isChosen && { backgroundColor: colors.primaryContainer },
            ]}
          >
            {option.icon && <Icon name={option.icon} color={color} size={18} />}
            <Text
              variant={isChosen ? 'labelLarge' : 'bodyMedium'}
              style={[styles.label, { color }]}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: TOUCH_TARGET_PT / 2 + 1,
    overflow: 'hidden',
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: TOUCH_TARGET_PT,
    padding: SPACE.tight,
  },
  label: { textAlign: 'center', maxWidth: '100%' },
});
