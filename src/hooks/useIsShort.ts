import { useWindowDimensions } from 'react-native';
import { SHORT_BELOW_PT } from '@/constants/layout';

export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_BELOW_PT;
}
