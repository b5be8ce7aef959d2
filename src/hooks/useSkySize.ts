import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  APP_BAR_HEIGHT_PT,
  COMPACT_BAR_HEIGHT_PT,
  PAGE_MAX_WIDTH_PT,
  SPACE,
  TAB_BAR_HEIGHT_PT,
} from '@/constants/layout';
import { useIsShort } from './useIsShort';
import { useIsWide } from './useIsWide';

const MIN_READINGS_WIDTH_PT = 340;
const WIDE_SKY_SHARE = 0.57;
const MAX_SKY_HEIGHT_PT = 760;

export interface SkySize {
  isWide: boolean;
  widthPt: number;
  /** Wide: the sky's own height. On a phone: all the height between the bars, to take a share of. */
  heightPt: number;
  /** The space above and below the columns of the wide layout. */
  marginPt: number;
}

/** Worked out from the window, so that the first frame needs no measuring. */
export function useSkySize(): SkySize {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShort = useIsShort();
  const barsHeightPt = isShort ? 2 * COMPACT_BAR_HEIGHT_PT : APP_BAR_HEIGHT_PT + TAB_BAR_HEIGHT_PT;
  const marginPt = isShort ? SPACE.gap : SPACE.section;
  const widthPt = width - insets.left - insets.right;
  const heightPt = height - insets.top - insets.bottom - barsHeightPt;
  if (!isWide) return { isWide, widthPt, heightPt, marginPt };

  const columnsPt = Math.min(widthPt, PAGE_MAX_WIDTH_PT) - 3 * SPACE.section;
  const skyWidthPt = Math.min(
    Math.round(columnsPt * WIDE_SKY_SHARE),
    columnsPt - MIN_READINGS_WIDTH_PT,
  );
  return {
    isWide,
    widthPt: skyWidthPt,
    heightPt: Math.min(heightPt - 2 * marginPt, 1.75 * skyWidthPt, MAX_SKY_HEIGHT_PT),
    marginPt,
  };
}
