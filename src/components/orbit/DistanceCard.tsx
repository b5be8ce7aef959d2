import type { ReactElement } from 'react';
import { computeOrbitState, orbitReading, type PlanetId } from '@/astronomy';
import { KM_PER_AU, LIGHT_KM_PER_SEC } from '@/astronomy/units';
import { useTickUtcMs } from '@/contexts/ticker';
import { formatDurationInWords } from '@/format/duration';
import { formatGrouped } from '@/format/numbers';
import { formatAu, formatLightTime } from '@/format/orbit';
import { SummaryCard, SummaryColumn } from '../layouts/SummaryCard';

export function DistanceCard({ planet }: { planet: PlanetId }): ReactElement {
  const utcMs = useTickUtcMs();
  if (planet === 'earth') {
    const sunDistanceKm = computeOrbitState(planet, utcMs).sunDistanceAu * KM_PER_AU;
    return (
      <SummaryCard>
        <SummaryColumn
          label="Home planet"
          value="You are here"
          detail={`Sunlight takes ${formatDurationInWords(sunDistanceKm / LIGHT_KM_PER_SEC)} to reach you`}
          textAlign="center"
        />
      </SummaryCard>
    );
  }

  const { distanceAu, distanceKm, lightTimeSec } = orbitReading(planet, utcMs);
  return (
    <SummaryCard>
      <SummaryColumn
        label="Distance"
        value={formatAu(distanceAu)}
        valueTestID="distance-au"
        detail={`${formatGrouped(distanceKm)} km`}
        detailTestID="distance-km"
        textAlign="left"
      />
      <SummaryColumn
        label="One-way signal"
        value={formatLightTime(lightTimeSec)}
        valueTestID="light-time"
        detail={`Round trip ${formatLightTime(2 * lightTimeSec)}`}
        textAlign="right"
      />
    </SummaryCard>
  );
}
