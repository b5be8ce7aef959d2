import { DIAL_MARGIN_PT, SPACE } from '@/constants/layout';
import { useTravelPanelState } from '@/contexts/timeTravel';
import { computeStripLayout } from '@/drawing/strip';
import { useSkySize, type SkySize } from './useSkySize';

const MIN_DIAL_PT = 180;
const MIN_COMPACT_DIAL_PT = 110;
const TIME_AND_PANEL_HEIGHT_PT = 272;
const SIDE_LABELS_PT = 100;
const PHONE_DIAL_HEIGHT_RATIO = 0.315;

interface ClockSkyLayout {
  widthPt: number;
  heightPt: number;
  dialSizePt: number;
}

function computeDialSizePt(sky: SkySize, availableHeightPt: number, isPanelOpen: boolean): number {
  const preferredPt = sky.isWide
    ? availableHeightPt - 2 * SPACE.gutter
    : sky.heightPt * PHONE_DIAL_HEIGHT_RATIO;
  const sizePt = Math.max(MIN_DIAL_PT, Math.min(preferredPt, sky.widthPt - SIDE_LABELS_PT));
  if (sky.isWide || !isPanelOpen) return Math.round(sizePt);

  // On a short phone the dial shrinks, so that the time stays visible above the panel.
  const maxSizePt = availableHeightPt - TIME_AND_PANEL_HEIGHT_PT;
  return Math.round(Math.max(MIN_COMPACT_DIAL_PT, Math.min(sizePt, maxSizePt)));
}

export function useClockSkyLayout(): ClockSkyLayout {
  const sky = useSkySize();
  const [isPanelOpen] = useTravelPanelState();
  const reservedHeightPt = computeStripLayout(sky.widthPt).heightPt + 2 * DIAL_MARGIN_PT;
  const dialSizePt = computeDialSizePt(sky, sky.heightPt - reservedHeightPt, isPanelOpen);
  const heightPt = reservedHeightPt + dialSizePt + 2 * SPACE.tight;
  return { widthPt: sky.widthPt, heightPt, dialSizePt };
}
