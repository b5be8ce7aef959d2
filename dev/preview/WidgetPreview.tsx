import { useEffect, useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { MS_PER_SEC } from '@/astronomy/units';
import { SKY } from '@/constants/colors';
import { FONT, SPACE } from '@/constants/layout';
import { getCurrentSession } from '@/format/widget/timerContent';
import { parseSharedState, WIDGET_KINDS, type WidgetSlot } from '@/models/widget';
import type { ButtonCommand } from '@/phone/ios/buttonCommand';
import type { Services } from '@/services/services';
import type { BrowserSharedStore } from '../browserSharedStore';
import { AndroidWidgets } from './android/AndroidWidgets';
import { HOME_SCREEN_FRAMES, IosWidgets, LOCK_SCREEN_FRAMES } from './ios/IosWidgets';
import { LiveActivity } from './ios/LiveActivity';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="region" aria-label={title} style={styles.section}>
      <Text role="heading" aria-level={2} style={styles.heading}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export interface WidgetPreviewProps {
  services: Services;
  sharedStore: BrowserSharedStore;
}

export default function WidgetPreview({ services, sharedStore }: WidgetPreviewProps): ReactElement {
  const { sessionRunner, device } = services;
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(rerender, MS_PER_SEC);
    return () => clearInterval(interval);
  }, []);

  const utcMs = device.clock();
  const sharedValues = useStore(sharedStore.values);
  const sharedState = parseSharedState(sharedValues);
  const widgets = WIDGET_KINDS.flatMap((kind): WidgetSlot[] => {
    const savedWidgets = sharedState.snapshot?.widgets.filter((widget) => widget.kind === kind);
    return savedWidgets?.length ? savedWidgets : [{ kind, slot: 1 }];
  });
  const dials = widgets.filter(({ kind }) => kind === 'dial');

  function sendCommand(command: ButtonCommand): void {
    if (command.type === 'start') void sessionRunner.start(command.plan);
    else void sessionRunner.send(command);
  }

  const iosProps = { sharedValues, utcMs, onCommand: sendCommand };
  return (
    <>
      <Section title="Live Activity">
        <View style={styles.items}>
          <LiveActivity session={getCurrentSession(sharedState, utcMs)} {...iosProps} />
        </View>
      </Section>
      <Section title="iPhone Home Screen">
        <View style={styles.items}>
          <IosWidgets widgets={widgets} frames={HOME_SCREEN_FRAMES} {...iosProps} />
        </View>
      </Section>
      <Section title="iPhone Lock Screen">
        <View style={styles.items}>
          <IosWidgets widgets={dials} frames={LOCK_SCREEN_FRAMES} {...iosProps} />
        </View>
      </Section>
      <Section title="Android Home Screen">
        <AndroidWidgets sharedState={sharedState} utcMs={utcMs} sessionRunner={sessionRunner} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  section: { padding: SPACE.gutter, gap: SPACE.wideGap },
  heading: { color: SKY.bright, fontFamily: FONT.bold, fontSize: 16 },
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 22, rowGap: SPACE.gutter },
});
