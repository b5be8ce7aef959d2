import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_PT = 1024;
const MIN_HEIGHT_PT = 700;

/** True on a desktop or a tablet in landscape, where the main figures use larger type. */
export function useIsLargeWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDTH_PT && height >= MIN_HEIGHT_PT;
}
