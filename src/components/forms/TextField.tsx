import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';
import { RADIUS, SPACE } from '@/constants/layout';
import { FieldNote } from './FieldNote';

/** The room that Paper keeps above the outline for the label. Buttons centre on the outline. */
const LABEL_RISE_PT = 6;

interface Props extends Omit<ComponentProps<typeof TextInput>, 'error' | 'label' | 'style'> {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** Buttons on the field's own line, above the hint. */
  before?: ReactElement;
  after?: ReactElement;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  error,
  before,
  after,
  style,
  ...input
}: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <View style={styles.line}>
        {before}
        <View style={styles.input}>
          <TextInput
            mode="outlined"
            label={label}
            aria-label={label}
            error={Boolean(error)}
            outlineStyle={styles.outline}
            style={styles.text}
            {...input}
          />
        </View>
        {after}
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, paddingTop: LABEL_RISE_PT },
  input: { flex: 1, marginTop: -LABEL_RISE_PT },
  outline: { borderRadius: RADIUS.group },
  text: { height: 48 },
});
