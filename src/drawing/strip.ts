// Layout of the planet strip. `position` is the selected planet's index, fractional during a drag.
import { PLANET_IDS, type PlanetId } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { rowSpread } from './globe';
import type { Drawing } from './shapes';

// A cell is the width allotted to an unselected planet without rings.
const PLANET_DIAMETER_CELLS = 0.68;
const GAP_CELLS = 1 - PLANET_DIAMETER_CELLS;
const CAPTION_FONT_SIZE_CELLS = 0.31;
/** Minimum widths for the names that do not fit in one cell. */
const MIN_WIDTH_CELLS: Partial<Record<PlanetId, number>> = {
  mercury: 1.25,
  uranus: 1.12,
  neptune: 1.36,
};
const SELECTED_SCALE = 1.62;
const MARGIN_PT = 4;
const MAX_CELL_PT = 60;
const MAX_CAPTION_FONT_SIZE_PT = 13;

export const STRIP_CAPTION_HEIGHT_PT = 18;
export const STRIP_PADDING_PT = 6;

/** The fraction of the scrim's height that lies behind the strip. */
export const SCRIM_FADE_START = 0.55;

/** Dims the stars behind the captions, where they would look like punctuation. */
export const STRIP_SCRIM: Drawing = {
  viewBox: [0, 0, 100, 100],
  shapes: [
    {
      kind: 'rect',
      x: 0,
      y: 0,
      width: 100,
      height: 100,
      fill: {
        kind: 'linearGradient',
        x1: 0,
        y1: 0,
        x2: 0,
        y2: 100,
        stops: [
          [SCRIM_FADE_START, SKY.top, 0.8],
          [1, SKY.top, 0],
        ],
      },
    },
  ],
};

export interface StripLayout {
  heightPt: number;
  /** The selected planet's diameter. The others are rendered at this size and scaled down. */
  planetPt: number;
  captionFontSizePt: number;
  /** Each planet's touch target width. */
  cellWidthsPt: number[];
  /** Centre x coordinates, indexed as `[selectedIndex][planetIndex]`. */
  centresPt: number[][];
}

function computeWidthCells(planet: PlanetId, scale: number): number {
  const drawingCells = PLANET_DIAMETER_CELLS * scale * rowSpread(planet) + GAP_CELLS;
  return Math.max(drawingCells, MIN_WIDTH_CELLS[planet] ?? 0);
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function computeStripLayout(widthPt: number): StripLayout {
  const rows = PLANET_IDS.map((selected) =>
    PLANET_IDS.map((planet) => computeWidthCells(planet, planet === selected ? SELECTED_SCALE : 1)),
  );
  const minRowCells = Math.min(...rows.map(sumValues));
  const rowPt = Math.min(widthPt - 2 * MARGIN_PT, minRowCells * MAX_CELL_PT);
  const maxCellPt = rowPt / minRowCells;
  const minCellPt = rowPt / Math.max(...rows.map(sumValues));
  const planetPt = Math.round(maxCellPt * PLANET_DIAMETER_CELLS * SELECTED_SCALE);
  const leftPt = (widthPt - rowPt) / 2;

  return {
    heightPt: planetPt + STRIP_CAPTION_HEIGHT_PT + 2 * STRIP_PADDING_PT,
    planetPt,
    captionFontSizePt: Math.min(MAX_CAPTION_FONT_SIZE_PT, minCellPt * CAPTION_FONT_SIZE_CELLS),
    cellWidthsPt: PLANET_IDS.map((planet) => computeWidthCells(planet, 1) * maxCellPt),
    centresPt: rows.map((row) =>
      row.map((widthCells, index) => {
        const centreCells = sumValues(row.slice(0, index)) + widthCells / 2;
        return leftPt + (rowPt * centreCells) / sumValues(row);
      }),
    ),
  };
}

/** The linear interpolation weight of `index`: 1 at `position`, 0 at a distance of 1 or more. */
export function computeWeight(position: number, index: number): number {
  'worklet';
  return Math.max(0, 1 - Math.abs(position - index));
}

export function computePlanetScale(position: number, index: number): number {
  'worklet';
  return (1 + (SELECTED_SCALE - 1) * computeWeight(position, index)) / SELECTED_SCALE;
}

export function computeCentrePt(centresPt: number[][], position: number, index: number): number {
  'worklet';
  return centresPt.reduce(
    (xPt, row, selectedIndex) => xPt + row[index]! * computeWeight(position, selectedIndex),
    0,
  );
}

/** The position at which the enlarged planet is centred on `xPt`, clamped to the strip. */
export function computePositionAt(centresPt: number[][], xPt: number): number {
  'worklet';
  let index = 0;
  while (index < centresPt.length - 2 && xPt > centresPt[index + 1]![index + 1]!) index++;
  const startPt = centresPt[index]![index]!;
  const fraction = (xPt - startPt) / (centresPt[index + 1]![index + 1]! - startPt);
  return index + Math.min(1, Math.max(0, fraction));
}
