// The library calls these components as plain functions: no hooks, fragments or null returns.
import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';
import { SKY } from '@/constants/colors';
import type { Drawing } from '@/drawing/shapes';
import { drawStars } from '@/drawing/sky';
import { svgMarkup } from '@/drawing/svg';
import { drawWidgetPicture } from '@/drawing/widget';
import type { WidgetContent } from '@/format/widget/content';
import { RefreshButton, TimerButtons } from './WidgetButtons';
import { computeWidgetGeometry, type WidgetFrame, type WidgetGeometry } from './widgetGeometry';
import { formatAccessibilityLabel, getWidgetRows } from './widgetRows';
import { WidgetTextRow } from './WidgetTextRow';

const CORNER_RADIUS_DP = 24;

/** `drawing` must be square: AndroidSVG renders markup without dimensions to a square picture. */
function SquarePicture({ drawing, sizeDp }: { drawing: Drawing; sizeDp: number }): ReactElement {
  return <SvgWidget svg={svgMarkup(drawing)} style={{ width: sizeDp, height: sizeDp }} />;
}

function StarField({ widthDp, heightDp }: WidgetGeometry['starField']): ReactElement {
  const sizeDp = Math.max(widthDp, heightDp);
  const drawing: Drawing = { ...drawStars(widthDp, heightDp), viewBox: [0, 0, sizeDp, sizeDp] };
  return <SquarePicture drawing={drawing} sizeDp={sizeDp} />;
}

interface Props {
  content: WidgetContent;
  frame: WidgetFrame;
}

export function WidgetLayout({ content, frame }: Props): ReactElement {
  const rows = getWidgetRows(content);
  const hasButtons = 'plan' in content || 'session' in content;
  const geometry = computeWidgetGeometry(rows, hasButtons, frame);
  const { isWide, pictureSizeDp, columnWidthDp } = geometry;

  return (
    <OverlapWidget style={styles.sky}>
      <StarField {...geometry.starField} />
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: content.url }}
        accessibilityLabel={formatAccessibilityLabel(rows)}
        style={{
          ...styles.body,
          flexDirection: isWide ? 'row' : 'column',
          flexGap: geometry.pictureGapDp,
        }}
      >
        {pictureSizeDp > 0 && (
          <SquarePicture drawing={drawWidgetPicture(content)} sizeDp={pictureSizeDp} />
        )}
        <FlexWidget>
          {geometry.rows.map((row, index) => (
            <WidgetTextRow
              key={index}
              row={row}
              widthDp={columnWidthDp}
              textAlign={isWide ? 'left' : 'center'}
            />
          ))}
          {hasButtons && <TimerButtons content={content} widthDp={columnWidthDp} />}
        </FlexWidget>
      </FlexWidget>
      {'updatedLabel' in content && <RefreshButton />}
    </OverlapWidget>
  );
}

const styles = {
  sky: {
    width: 'match_parent',
    height: 'match_parent',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS_DP,
    backgroundGradient: { from: SKY.top, to: SKY.bottom, orientation: 'TOP_BOTTOM' },
  },
  body: {
    width: 'match_parent',
    height: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
    // Shapes the touch ripple.
    borderRadius: CORNER_RADIUS_DP,
  },
} as const;
