import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MS_PER_MINUTE } from '@/astronomy/units';
import { SKY } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import { drawWidgetPicture } from '@/drawing/widget';
import type { WidgetContent } from '@/format/widget/content';
import { getWidgetContent } from '@/format/widget/getWidgetContent';
import { appearanceOf } from '@/models/appearance';
import type { ResolvedWidget } from '@/models/widget';
import { Icon } from '../controls/Icon';
import { Picture } from '../sky/Picture';
import { Sky } from '../sky/Sky';

const PICTURE_SIZE_PT = 124;
const CORNER_RADIUS_PT = 24;
const MAX_FONT_SCALE = 1.2;

function Headline({ text }: { text: string }): ReactElement {
  return (
    <Text variant="headlineSmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.primary}>
      {text}
    </Text>
  );
}

function MainValue({ content }: { content: WidgetContent }): ReactElement | null {
  switch (content.state) {
    case 'dial':
      return <Headline text={[content.time.digits, content.time.period].join(' ').trim()} />;
    case 'orbit':
      return <Headline text={content.distance} />;
    case 'idle':
      return (
        <View style={styles.startButton}>
          <Icon name="play" color={SKY.top} size={18} />
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.startLabel}
          >
            Start
          </Text>
        </View>
      );
    default:
      return null;
  }
}

interface Props {
  widget: ResolvedWidget;
}

const PreviewFrame = memo(function PreviewFrame({
  widget,
  utcMs,
}: Props & { utcMs: number }): ReactElement {
  const appearance = useSettings(appearanceOf);
  const clock24 = useSettings((settings) => settings.clock24);
  const content = useMemo(
    () => getWidgetContent(widget, { snapshot: { widgets: [widget], appearance, clock24 } }, utcMs),
    [widget, appearance, clock24, utcMs],
  );
  const drawing = useMemo(() => drawWidgetPicture(content), [content]);

  return (
    <Sky style={styles.frame}>
      <View style={styles.picture}>
        <Picture drawing={drawing} />
      </View>
      <View accessible testID="widget-preview" style={styles.textColumn}>
        <Text variant="titleMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.primary}>
          {content.title}
        </Text>
        <MainValue content={content} />
        <Text variant="bodySmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.secondary}>
          {content.subtitle}
          {'earthLength' in content && `\n${content.earthLength}`}
          {content.state === 'orbit' && content.scaleLabel && `\n${content.scaleLabel}`}
          {'updatedLabel' in content && `\n${content.updatedLabel}`}
        </Text>
      </View>
    </Sky>
  );
});

/** Redraws once a minute, the precision of a widget's "As of" label. Requires a ticker. */
export function WidgetPreview({ widget }: Props): ReactElement {
  const minuteUtcMs = Math.floor(useTickUtcMs() / MS_PER_MINUTE) * MS_PER_MINUTE;
  return <PreviewFrame widget={widget} utcMs={minuteUtcMs} />;
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 364,
    gap: SPACE.wideGap,
    padding: SPACE.wideGap,
    borderRadius: CORNER_RADIUS_PT,
    borderWidth: 1,
    borderColor: SKY.track,
  },
  picture: { width: PICTURE_SIZE_PT, height: PICTURE_SIZE_PT },
  textColumn: { flex: 1, alignItems: 'flex-start' },
  primary: { color: SKY.bright, maxWidth: '100%' },
  secondary: { color: SKY.label },
  startButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    marginVertical: SPACE.tight,
    paddingVertical: SPACE.tight,
    paddingLeft: SPACE.wideGap,
    paddingRight: SPACE.gutter,
    borderRadius: RADIUS.pill,
    backgroundColor: SKY.sunlight,
  },
  startLabel: { color: SKY.top },
});
