import type { ComponentProps, ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Text, TextInput, useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { FieldNote } from './FieldNote';

const MAX_FONT_SCALE = 1.5;
const LABEL_LINE_HEIGHT_PT = 16;
/** Fits "137.42° E". When large text needs more, the buttons wrap onto their own line. */
const MIN_INPUT_WIDTH_PT = 104;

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
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.field, style]}>
      <View style={styles.row}>
        {before}
        <View style={[styles.inputColumn, { minWidth: MIN_INPUT_WIDTH_PT * fontScale }]}>
          {/* Paper's floating label is cropped at large font scales. */}
          <Text
            aria-hidden
            variant="labelMedium"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.label,
              {
                color: error ? colors.error : colors.primary,
                backgroundColor: colors.background,
                marginBottom: (-LABEL_LINE_HEIGHT_PT * fontScale) / 2,
              },
            ]}
          >
            {label}
          </Text>
          <TextInput
            mode="outlined"
            aria-label={label}
            error={Boolean(error)}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            outlineStyle={styles.outline}
            style={styles.input}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACE.gap,
  },
  inputColumn: { flex: 1 },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: 10,
    paddingHorizontal: SPACE.tight,
    fontSize: 12,
    lineHeight: LABEL_LINE_HEIGHT_PT,
    pointerEvents: 'none',
  },
  outline: { borderRadius: RADIUS.group },
  input: { height: TOUCH_TARGET_PT },
});
