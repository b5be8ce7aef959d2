// The library measures a widget once and draws it to a bitmap, so text is sized here in advance.
import type { WidgetRow } from './widgetRows';

/** Covers Nunito's tallest glyphs, which Android's font padding includes. */
const LINE_HEIGHT_EM = 1.4;
const MIN_FONT_SIZE_DP = 9;
/** A row wraps when one line would need a smaller fraction of its preferred font size. */
const MIN_SHRINK_FACTOR = 0.8;
/** The fraction of a line that wrapped text fills, given that lines break between words. */
const WRAPPED_LINE_FILL = 0.8;

interface VariantMetrics {
  fontSizeDp: number;
  maxLineCount: number;
  marginTopEm: number;
  marginBottomEm: number;
}

const VARIANT_METRICS: Record<WidgetRow['variant'], VariantMetrics> = {
  title: { fontSizeDp: 15, maxLineCount: 2, marginTopEm: 0, marginBottomEm: 0 },
  value: { fontSizeDp: 27, maxLineCount: 1, marginTopEm: -0.14, marginBottomEm: -0.16 },
  body: { fontSizeDp: 12, maxLineCount: 1, marginTopEm: 0, marginBottomEm: 0 },
  message: { fontSizeDp: 12.5, maxLineCount: 3, marginTopEm: 0, marginBottomEm: 0 },
  caption: { fontSizeDp: 11, maxLineCount: 1, marginTopEm: 0.1, marginBottomEm: 0 },
};

export interface MeasuredRow extends WidgetRow {
  fontSizeDp: number;
  lineCount: number;
  heightDp: number;
  marginTopDp: number;
  marginBottomDp: number;
}

function estimateCharacterWidthEm(character: string): number {
  if (/[ .,:il]/.test(character)) return 0.29;
  if (/[frt°]/.test(character)) return 0.39;
  if (/[acesvxyz]/.test(character)) return 0.54;
  if (/[mwMW]/.test(character)) return 0.92;
  if (/[A-Z]/.test(character)) return 0.72;
  // CJK characters and emoji are full-width.
  return character >= '\u2E80' ? 1.2 : 0.6;
}

/** The width of `text` in Nunito Bold, slightly overestimated. */
export function estimateTextWidthEm(text: string): number {
  return [...text].reduce((sum, character) => sum + estimateCharacterWidthEm(character), 0);
}

/** Shrinks or wraps `row` to fit `widthDp`. Text that still overflows is truncated when drawn. */
function fitText(
  row: WidgetRow,
  widthDp: number,
  textScale: number,
): Pick<MeasuredRow, 'fontSizeDp' | 'lineCount'> {
  const { fontSizeDp: baseSizeDp, maxLineCount } = VARIANT_METRICS[row.variant];
  const preferredSizeDp = baseSizeDp * textScale;
  const wrapBelowSizeDp = Math.max(preferredSizeDp * MIN_SHRINK_FACTOR, MIN_FONT_SIZE_DP);
  const widthEm = estimateTextWidthEm(
    row.detailValue ? `${row.text}  ${row.detailValue}` : row.text,
  );

  let lineCount = 1;
  let fittingSizeDp = widthDp / widthEm;
  while (fittingSizeDp < wrapBelowSizeDp && lineCount < maxLineCount) {
    lineCount++;
    fittingSizeDp = (widthDp * lineCount * WRAPPED_LINE_FILL) / widthEm;
  }
  const fontSizeDp = Math.max(Math.min(preferredSizeDp, fittingSizeDp), MIN_FONT_SIZE_DP);
  return { fontSizeDp, lineCount };
}

/** Rows of one variant share the smallest font size that any of them needs. */
export function measureRows(
  rows: readonly WidgetRow[],
  widthDp: number,
  textScale: number,
): MeasuredRow[] {
  const fittedRows = rows.map((row) => ({ ...row, ...fitText(row, widthDp, textScale) }));
  return fittedRows.map((row) => {
    const sameVariantRows = fittedRows.filter((other) => other.variant === row.variant);
    const fontSizeDp = Math.min(...sameVariantRows.map((other) => other.fontSizeDp));
    const { marginTopEm, marginBottomEm } = VARIANT_METRICS[row.variant];
    return {
      ...row,
      fontSizeDp,
      heightDp: fontSizeDp * LINE_HEIGHT_EM * row.lineCount,
      marginTopDp: fontSizeDp * marginTopEm,
      marginBottomDp: fontSizeDp * marginBottomEm,
    };
  });
}

export function sumRowHeightsDp(rows: readonly MeasuredRow[]): number {
  return rows.reduce((sum, row) => sum + row.marginTopDp + row.heightDp + row.marginBottomDp, 0);
}
