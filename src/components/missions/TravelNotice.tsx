import type { ReactElement } from 'react';
import { useTravelTo, useTravelUtcMs } from '@/contexts/timeTravel';
import { formatZonedInstant } from '@/format/timeTravel';
import { useTimeFormat } from '@/hooks/useMissions';
import { Banner } from '../layouts/Banner';

/** Renders nothing while the view is live. */
export function TravelNotice(): ReactElement | null {
  const travelUtcMs = useTravelUtcMs();
  const travelTo = useTravelTo();
  const { clock24 } = useTimeFormat();
  if (travelUtcMs === null) return null;
  return (
    <Banner
      icon="history"
      message={`Not live: sols as of ${formatZonedInstant(travelUtcMs, clock24)}`}
      action={{ label: 'Now', onPress: () => travelTo(null) }}
    />
  );
}
