import { DIAL_MARGIN_PT, SPACE } from '@/constants/layout';
import { useTravelPanelState } from '@/contexts/timeTravel';
import { computeStripLayout } from '@/drawing/strip';
import { useSkySize, type SkySize } from './useSkySize';

const MIN_DIAL_PT = 180;
const MIN_COMPACT_DIAL_PT = 110;
const TIME_AND_PANEL_HEIGHT_PT = 272;
const SIDE_LABELS_PT = 100;
const PHONE_DIAL_HEIGHT_RATIO = 0.3;

interface ClockSkyLayout {
  widthPt: number;
  heightPt: number;
  dialSizePt: number;
}

function computeDialHeightPt(
  sky: SkySize,
  availableHeightPt: number,
  isPanelOpen: boolean,
): number {
  if (sky.isWide) return availableHeightPt - sky.marginPt;
  const preferredPt = Math.max(MIN_DIAL_PT, sky.heightPt * PHONE_DIAL_HEIGHT_RATIO);
  if (!isPanelOpen) return preferredPt;
  // On a small phone the dial shrinks, so that the time stays visible above the panel.
  return Math.min(preferredPt, availableHeightPt - TIME_AND_PANEL_HEIGHT_PT);
}

export function useClockSkyLayout(): ClockSkyLayout {
  const sky = useSkySize();
  const [isPanelOpen] = useTravelPanelState();
  const reservedHeightPt = computeStripLayout(sky.widthPt).heightPt + 2 * DIAL_MARGIN_PT;
  const maxDialSizePt = Math.min(
    computeDialHeightPt(sky, sky.heightPt - reservedHeightPt, isPanelOpen),
    sky.widthPt - SIDE_LABELS_PT,
  );
  const dialSizePt = Math.floor(Math.max(MIN_COMPACT_DIAL_PT, maxDialSizePt));
  const heightPt = reservedHeightPt + dialSizePt + 2 * SPACE.tight;
  return { widthPt: sky.widthPt, heightPt, dialSizePt };
}
