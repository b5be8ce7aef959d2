import { useMemo } from 'react';
import { TOUCH_TARGET_PT } from '@/constants/layout';
import { useTravelPanelState } from '@/contexts/timeTravel';
import { computeDiagramMetrics, type DiagramMetrics } from '@/drawing/orbitScene';
import { computeStripLayout } from '@/drawing/strip';
import { useIsShort } from './useIsShort';
import { useSkySize } from './useSkySize';

const MIN_DIAGRAM_HEIGHT_PT = 230;
const MIN_COMPACT_DIAGRAM_HEIGHT_PT = 160;
const PHONE_HEIGHT_FRACTION = 0.46;
const TRAVEL_PANEL_HEIGHT_PT = 168;
const LEGEND_COLUMN_WIDTH_PT = 140;

interface OrbitSkyLayout {
  widthPt: number;
  metrics: DiagramMetrics;
  /** The legend is a column to the right of the diagram instead of a row under it. */
  hasLegendColumn: boolean;
}

export function useOrbitSkyLayout(): OrbitSkyLayout {
  const { isWide, widthPt, heightPt } = useSkySize();
  const [isPanelOpen] = useTravelPanelState();
  const hasLegendColumn = useIsShort() && isWide;

  function computeMaxHeightPt(): number {
    const availablePt = heightPt - computeStripLayout(widthPt).heightPt;
    if (isWide) return hasLegendColumn ? availablePt : availablePt - TOUCH_TARGET_PT;
    const preferredPt = Math.min(
      widthPt,
      Math.max(MIN_DIAGRAM_HEIGHT_PT, heightPt * PHONE_HEIGHT_FRACTION),
    );
    return isPanelOpen ? Math.min(preferredPt, availablePt - TRAVEL_PANEL_HEIGHT_PT) : preferredPt;
  }

  const diagramHeightPt = Math.floor(Math.max(MIN_COMPACT_DIAGRAM_HEIGHT_PT, computeMaxHeightPt()));
  const diagramWidthPt = hasLegendColumn ? widthPt - LEGEND_COLUMN_WIDTH_PT : widthPt;
  const metrics = useMemo(
    () => computeDiagramMetrics(diagramWidthPt, diagramHeightPt),
    [diagramWidthPt, diagramHeightPt],
  );
  return { widthPt, metrics, hasLegendColumn };
}
