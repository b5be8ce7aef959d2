import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACE } from '@/constants/layout';
import { formatWidgetName, WIDGET_KIND_NAMES } from '@/format/widget/names';
import type { WidgetSlot } from '@/models/widget';
import { Segmented } from '../forms/Segmented';

const PLATFORM_OPTIONS = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
] as const;

type PhonePlatform = (typeof PLATFORM_OPTIONS)[number]['value'];

function getSteps(platform: PhonePlatform, widget: WidgetSlot): string[] {
  const kindName = WIDGET_KIND_NAMES[widget.kind];
  const widgetName = formatWidgetName(widget);
  return platform === 'ios'
    ? [
        'Touch and hold the Home Screen, then tap Edit and Add Widget.',
        `Choose Othernoon and add its ${kindName} widget.`,
        `Touch and hold the widget, tap Edit Widget and pick ${widgetName}.`,
      ]
    : [
        'Touch and hold the Home screen, then tap Widgets.',
        `Open Othernoon and drag its ${kindName} widget into place.`,
        `Pick ${widgetName} from the list that opens.`,
      ];
}

export function PlacementSteps({ widget }: { widget: WidgetSlot }): ReactElement {
  const { colors } = useTheme();
  const [platform, setPlatform] = useState<PhonePlatform>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );
  return (
    <>
      <Segmented label="Phone" options={PLATFORM_OPTIONS} value={platform} onChange={setPlatform} />
      {getSteps(platform, widget).map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="titleMedium" style={{ color: colors.primary }}>
            {index + 1}
          </Text>
          <Text variant="bodyMedium" style={styles.stepText}>
            {step}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.wideGap,
    paddingHorizontal: SPACE.tight,
  },
  stepText: { flex: 1 },
});
