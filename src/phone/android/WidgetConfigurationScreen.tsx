import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';
import { useTheme } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { StandaloneAppBar } from '@/components/navigation/AppBar';
import { WIDGET_KIND_NAMES } from '@/format/widget/names';
import { SlotForm } from './SlotForm';
import { getWidgetKind, type WidgetRenderer } from './widgetRenderer';
import { readSlot, writeSlot } from './widgetStorage';

interface Props extends Pick<WidgetConfigurationScreenProps, 'widgetInfo' | 'setResult'> {
  renderer: WidgetRenderer;
}

/**
 * Hosted by plugins/WidgetConfigurationActivity.java, which handles the system back button. It has
 * no navigator, because that activity restores its fragments, which crashes react-native-screens.
 */
export function WidgetConfigurationScreen({
  widgetInfo,
  setResult,
  renderer,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { widgetId } = widgetInfo;
  const kind = getWidgetKind(widgetInfo);
  const [storedSlot, setStoredSlot] = useState<number | null>();

  useEffect(() => {
    readSlot(widgetId).then(setStoredSlot, () => setStoredSlot(null));
  }, [widgetId]);

  async function saveSlot(slot: number): Promise<void> {
    await writeSlot(widgetId, slot);
    await renderer.redrawWidget(widgetInfo);
    setResult('ok');
  }

  return (
    <SafeAreaProvider style={{ backgroundColor: colors.background }}>
      <StandaloneAppBar
        title={`${WIDGET_KIND_NAMES[kind]} widget`}
        onBack={() => setResult('cancel')}
      />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.body}>
        {storedSlot !== undefined && (
          <SlotForm
            kind={kind}
            storedSlot={storedSlot}
            onSave={saveSlot}
            onCancel={() => setResult('cancel')}
          />
        )}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
