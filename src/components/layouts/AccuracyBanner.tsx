import type { ReactElement } from 'react';
import { isAccuracyReduced } from '@/astronomy';
import { useTickUtcMs } from '@/contexts/ticker';
import { Banner } from './Banner';

export function AccuracyBanner(): ReactElement | null {
  if (!isAccuracyReduced(useTickUtcMs())) return null;
  return <Banner message="Accuracy reduced: the orbits are fitted to the years 1800 to 2050." />;
}
