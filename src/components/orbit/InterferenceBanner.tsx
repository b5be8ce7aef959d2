import type { ReactElement } from 'react';
import { orbitReading, type PlanetId } from '@/astronomy';
import { useTickUtcMs } from '@/contexts/ticker';
import { formatInterferenceNote } from '@/format/orbit';
import { Banner } from '../layouts/Banner';

export function InterferenceBanner({ planet }: { planet: PlanetId }): ReactElement | null {
  const { elongationDeg } = orbitReading(planet, useTickUtcMs());
  const message = formatInterferenceNote(planet, elongationDeg);
  return message ? <Banner icon="white-balance-sunny" message={message} /> : null;
}
