import type { ReactElement } from 'react';
import { planetName, type PlanetId } from '@/astronomy';
import { useTickUtcMs } from '@/contexts/ticker';
import { listOrbitFacts } from '@/format/orbit';
import { FactGroup } from '../lists/FactGroup';

export function OrbitFacts({ planet }: { planet: PlanetId }): ReactElement {
  const facts = listOrbitFacts(planet, useTickUtcMs());
  return <FactGroup legend={`${planetName(planet)} in its orbit`} facts={facts} />;
}
