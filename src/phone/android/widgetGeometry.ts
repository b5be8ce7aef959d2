import { SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { measureRows, sumRowHeightsDp, type MeasuredRow } from './rowMetrics';
import type { WidgetRow } from './widgetRows';

/** The minimum in plugins/androidWidgetOptions.js. A launcher reports 0 until it has a size. */
const MIN_WIDGET_SIZE_DP = 110;
const COMPACT_PADDING_BELOW_DP = 140;
const MIN_WIDE_WIDTH_DP = 240;
const MIN_WIDE_ASPECT_RATIO = 1.2;
const WIDE_PICTURE_FRACTION = 0.44;
const MAX_WIDE_COLUMN_WIDTH_DP = 260;
const MIN_PICTURE_SIZE_DP = 28;
/** In the small layout, optional rows may fill this fraction of the height. */
const SMALL_TEXT_FRACTION = 0.45;
/** Text grows in proportion when its column exceeds these sizes. */
const BASE_COLUMN_WIDTH_DP = 136;
const BASE_WIDE_HEIGHT_DP = 140;
const BASE_SMALL_HEIGHT_DP = 190;
const MAX_TEXT_GROWTH = 1.4;
const MIN_TEXT_SCALE = 0.5;
const TEXT_SCALE_STEP = 0.05;

export const BUTTON_MARGIN_DP = 6;

interface Size {
  widthDp: number;
  heightDp: number;
}

export interface WidgetFrame extends Size {
  /** The system's font size setting; 1 is the default. */
  fontScale: number;
}

export interface WidgetGeometry {
  /** Wide puts the picture beside the column of text and buttons; small puts it above. */
  isWide: boolean;
  /** 0 when the text and buttons leave no room for the picture. */
  pictureSizeDp: number;
  pictureGapDp: number;
  columnWidthDp: number;
  /** From the top left corner to the text, where a star would read as punctuation. */
  starField: Size;
  rows: MeasuredRow[];
}

/** The frame without its padding. */
interface ContentBox extends WidgetFrame {
  paddingDp: number;
  /** `heightDp` without the buttons. */
  maxTextHeightDp: number;
}

interface RowConstraints {
  widthDp: number;
  /** Optional rows are dropped until all rows fit this height. */
  preferredHeightDp: number;
  /** Text is then scaled down until the remaining rows fit this height. */
  maxHeightDp: number;
}

function fitRows(
  rows: readonly WidgetRow[],
  constraints: RowConstraints,
  textScale: number,
): MeasuredRow[] {
  const measuredRows = measureRows(rows, constraints.widthDp, textScale);
  const heightDp = sumRowHeightsDp(measuredRows);
  const lastOptionalRow = rows.filter((row) => row.isOptional).pop();
  if (heightDp > constraints.preferredHeightDp && lastOptionalRow) {
    const remainingRows = rows.filter((row) => row !== lastOptionalRow);
    return fitRows(remainingRows, constraints, textScale);
  }
  if (heightDp > constraints.maxHeightDp && textScale > MIN_TEXT_SCALE) {
    return fitRows(rows, constraints, textScale - TEXT_SCALE_STEP);
  }
  return measuredRows;
}

function computeTextGrowth(columnWidthDp: number, heightRatio: number): number {
  return Math.max(Math.min(columnWidthDp / BASE_COLUMN_WIDTH_DP, heightRatio, MAX_TEXT_GROWTH), 1);
}

function computeWideGeometry(rows: readonly WidgetRow[], box: ContentBox): WidgetGeometry {
  const pictureSizeDp = Math.min(box.heightDp, box.widthDp * WIDE_PICTURE_FRACTION);
  const pictureGapDp = SPACE.wideGap;
  const columnWidthDp = Math.min(
    box.widthDp - pictureSizeDp - pictureGapDp - SPACE.tight,
    MAX_WIDE_COLUMN_WIDTH_DP,
  );
  const fittedRows = fitRows(
    rows,
    {
      widthDp: columnWidthDp,
      preferredHeightDp: box.maxTextHeightDp,
      maxHeightDp: box.maxTextHeightDp,
    },
    box.fontScale * computeTextGrowth(columnWidthDp, box.heightDp / BASE_WIDE_HEIGHT_DP),
  );
  const sideMarginDp = (box.widthDp - pictureSizeDp - pictureGapDp - columnWidthDp) / 2;
  const starField = {
    widthDp: box.paddingDp + sideMarginDp + pictureSizeDp,
    heightDp: box.heightDp + 2 * box.paddingDp,
  };
  return { isWide: true, pictureSizeDp, pictureGapDp, columnWidthDp, starField, rows: fittedRows };
}

function computeSmallGeometry(rows: readonly WidgetRow[], box: ContentBox): WidgetGeometry {
  const pictureGapDp = SPACE.tight;
  const columnWidthDp = box.widthDp;
  const fittedRows = fitRows(
    rows.filter((row) => !row.detailValue),
    {
      widthDp: columnWidthDp,
      preferredHeightDp: box.maxTextHeightDp * SMALL_TEXT_FRACTION,
      maxHeightDp: box.maxTextHeightDp,
    },
    box.fontScale * computeTextGrowth(columnWidthDp, box.heightDp / BASE_SMALL_HEIGHT_DP),
  );
  const freeHeightDp = box.maxTextHeightDp - sumRowHeightsDp(fittedRows) - pictureGapDp;
  const pictureSizeDp =
    freeHeightDp < MIN_PICTURE_SIZE_DP ? 0 : Math.min(freeHeightDp, box.widthDp);
  const starField = {
    widthDp: box.widthDp + 2 * box.paddingDp,
    heightDp: box.paddingDp + pictureSizeDp,
  };
  return { isWide: false, pictureSizeDp, pictureGapDp, columnWidthDp, starField, rows: fittedRows };
}

export function computeWidgetGeometry(
  rows: readonly WidgetRow[],
  hasButtons: boolean,
  frame: WidgetFrame,
): WidgetGeometry {
  const widthDp = Math.max(frame.widthDp, MIN_WIDGET_SIZE_DP);
  const heightDp = Math.max(frame.heightDp, MIN_WIDGET_SIZE_DP);
  const paddingDp =
    Math.min(widthDp, heightDp) < COMPACT_PADDING_BELOW_DP ? SPACE.gap : SPACE.wideGap;
  const buttonsHeightDp = hasButtons ? BUTTON_MARGIN_DP + TOUCH_TARGET_PT : 0;
  const box: ContentBox = {
    widthDp: widthDp - 2 * paddingDp,
    heightDp: heightDp - 2 * paddingDp,
    maxTextHeightDp: heightDp - 2 * paddingDp - buttonsHeightDp,
    paddingDp,
    fontScale: frame.fontScale,
  };
  const isWide = widthDp >= Math.max(MIN_WIDE_WIDTH_DP, heightDp * MIN_WIDE_ASPECT_RATIO);
  return isWide ? computeWideGeometry(rows, box) : computeSmallGeometry(rows, box);
}
