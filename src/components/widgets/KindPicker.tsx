import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SKY } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { drawWidgetKind } from '@/drawing/widgetKinds';
import { WIDGET_KIND_NAMES } from '@/format/widget/names';
import { WIDGET_KINDS, type WidgetKind } from '@/models/widget';
import { RadioCards } from '../forms/RadioCards';
import { Picture } from '../sky/Picture';

const DESCRIPTIONS: Record<WidgetKind, string> = {
  dial: 'The time of day on one world',
  orbit: 'Its place and its distance',
  timer: 'Starts a session in one tap',
};

interface Props {
  value: WidgetKind;
  onChange: (kind: WidgetKind) => void;
}

export function KindPicker({ value, onChange }: Props): ReactElement {
  const options = WIDGET_KINDS.map((kind) => ({
    value: kind,
    label: WIDGET_KIND_NAMES[kind],
    description: DESCRIPTIONS[kind],
    picture: (
      <View style={styles.thumbnail}>
        <Picture drawing={drawWidgetKind(kind)} />
      </View>
    ),
  }));
  return <RadioCards label="Kind" options={options} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 40,
    height: 40,
    padding: SPACE.tight,
    borderRadius: RADIUS.button,
    backgroundColor: SKY.top,
  },
});
