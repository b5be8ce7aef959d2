import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import type { IconName } from '@/components/controls/Icon';
import { SKY } from '@/constants/colors';
import { FONT, SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import type { ActiveTimerContent, StartableTimerContent } from '@/format/widget/content';
import glyphs from '../../../assets/fonts/icons.json';
import { estimateTextWidthEm } from './rowMetrics';
import { BUTTON_MARGIN_DP } from './widgetGeometry';

/** The library identifies a font by its file name. */
export const ICON_FONT_FILE_NAME = 'icons';

const ICON_SIZE_DP = 22;
const REFRESH_ICON_SIZE_DP = 16;
const LABEL_SIZE_DP = 15;

export type TimerAction = 'start' | 'pause' | 'resume' | 'cancel';

const TIMER_BUTTONS: Record<TimerAction, { label: string; icon: IconName; isPrimary: boolean }> = {
  start: { label: 'Start', icon: 'play', isPrimary: true },
  pause: { label: 'Pause', icon: 'pause', isPrimary: true },
  resume: { label: 'Resume', icon: 'play', isPrimary: true },
  cancel: { label: 'Cancel', icon: 'close', isPrimary: false },
};

interface GlyphProps {
  name: IconName;
  color: HexColor;
  sizeDp: number;
}

/** Not an `IconWidget`, which always scales with the system font size and would overflow. */
function Glyph({ name, color, sizeDp }: GlyphProps): ReactElement {
  return (
    <TextWidget
      text={String.fromCodePoint(glyphs[name])}
      allowFontScaling={false}
      style={{ color, fontFamily: ICON_FONT_FILE_NAME, fontSize: sizeDp }}
    />
  );
}

interface TimerButtonProps {
  action: TimerAction;
  widthDp: number;
  sessionId?: string;
}

function TimerButton({ action, widthDp, sessionId }: TimerButtonProps): ReactElement {
  const { label, icon, isPrimary } = TIMER_BUTTONS[action];
  const color = isPrimary ? SKY.top : SKY.bright;
  const labelWidthDp = estimateTextWidthEm(label) * LABEL_SIZE_DP;
  const hasLabel = ICON_SIZE_DP + labelWidthDp + SPACE.gutter <= widthDp;
  return (
    <FlexWidget
      clickAction={action}
      clickActionData={sessionId ? { sessionId } : {}}
      accessibilityLabel={label}
      style={{
        ...styles.button,
        width: widthDp,
        backgroundColor: isPrimary ? SKY.sunlight : SKY.track,
      }}
    >
      <Glyph name={icon} color={color} sizeDp={ICON_SIZE_DP} />
      {hasLabel && (
        <TextWidget text={label} allowFontScaling={false} style={{ ...styles.label, color }} />
      )}
    </FlexWidget>
  );
}

interface TimerButtonsProps {
  content: StartableTimerContent | ActiveTimerContent;
  widthDp: number;
}

export function TimerButtons({ content, widthDp }: TimerButtonsProps): ReactElement {
  if ('plan' in content) {
    return (
      <FlexWidget style={styles.row}>
        <TimerButton action="start" widthDp={widthDp} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={styles.row}>
      <TimerButton
        action={content.state === 'running' ? 'pause' : 'resume'}
        widthDp={widthDp - BUTTON_MARGIN_DP - TOUCH_TARGET_PT}
        sessionId={content.session.id}
      />
      <TimerButton action="cancel" widthDp={TOUCH_TARGET_PT} sessionId={content.session.id} />
    </FlexWidget>
  );
}

/** An overlay with a button in its top right corner: Android redraws only every 30 minutes. */
export function RefreshButton(): ReactElement {
  return (
    <FlexWidget style={styles.overlay}>
      <FlexWidget
        clickAction="refresh"
        accessibilityLabel="Refresh"
        style={{ ...styles.button, ...styles.cornerOffset }}
      >
        <Glyph name="refresh" color={SKY.label} sizeDp={REFRESH_ICON_SIZE_DP} />
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  overlay: { width: 'match_parent', height: 'match_parent', alignItems: 'flex-end' },
  row: { flexDirection: 'row', flexGap: BUTTON_MARGIN_DP, marginTop: BUTTON_MARGIN_DP },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_PT,
    height: TOUCH_TARGET_PT,
    borderRadius: TOUCH_TARGET_PT / 2,
  },
  // Keeps the glyph clear of the dial in a narrow widget.
  cornerOffset: { paddingLeft: SPACE.gap, paddingBottom: SPACE.gap },
  label: { fontFamily: FONT.bold, fontSize: LABEL_SIZE_DP, marginLeft: 2, marginRight: 6 },
} as const;
