import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { WidgetContent } from '@/format/widget/content';
import { getWidgetContent } from '@/format/widget/getWidgetContent';
import { formatWidgetName } from '@/format/widget/names';
import type { SharedState, WidgetSlot } from '@/models/widget';
import { sendSessionCommand } from '@/phone/android/sendSessionCommand';
import type { WidgetFrame } from '@/phone/android/widgetGeometry';
import type { SessionRunner } from '@/services/sessionRunner';
import { WidgetTreeView } from './WidgetTreeView';

/** Typical sizes of 2 × 2 and 4 × 2 launcher cells. */
const FRAMES: WidgetFrame[] = [
  { widthDp: 160, heightDp: 200, fontScale: 1 },
  { widthDp: 336, heightDp: 200, fontScale: 1 },
];

const UNCONFIGURED_SLOT: WidgetSlot = { kind: 'dial', slot: 1 };

interface Props {
  sharedState: SharedState;
  utcMs: number;
  sessionRunner: SessionRunner;
}

/** Each saved widget in both sizes, or an unconfigured widget when none is saved. */
export function AndroidWidgets({ sharedState, utcMs, sessionRunner }: Props): ReactElement {
  const savedWidgets = sharedState.snapshot?.widgets ?? [];
  const slots = savedWidgets.length > 0 ? savedWidgets : [UNCONFIGURED_SLOT];

  function renderFrames(content: WidgetContent): ReactElement[] {
    return FRAMES.map((frame) => (
      <WidgetTreeView
        key={frame.widthDp}
        content={content}
        frame={frame}
        onClick={(click) => void sendSessionCommand(sessionRunner, content, click)}
      />
    ));
  }

  return (
    <View style={styles.list}>
      {slots.map((slot) => (
        <View key={formatWidgetName(slot)} style={styles.frames}>
          {renderFrames(getWidgetContent(slot, sharedState, utcMs))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.gutter },
  frames: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gutter },
});
