import type { ReactElement } from 'react';
import { planetName } from '@/astronomy';
import { MS_PER_SEC } from '@/astronomy/units';
import { useSettings } from '@/contexts/settings';
import { formatDurationInWords } from '@/format/duration';
import { formatLocalDate, formatLocalTime } from '@/format/earthTime';
import { formatCrossingCount, formatLightDistance } from '@/format/pulse';
import { getCrossingMs } from '@/models/pulse';
import type { Session } from '@/models/session';
import { FactGroup } from '../lists/FactGroup';

export function PulseFacts({ session }: { session: Session }): ReactElement {
  const clock24 = useSettings((settings) => settings.clock24);
  const startMs = Date.parse(session.startedAt);
  const crossingMs = getCrossingMs(session);
  const facts = [
    {
      label: 'Left Earth',
      value: `${formatLocalDate(startMs)}, ${formatLocalTime(startMs, clock24)}`,
    },
    {
      label: `Distance to ${planetName(session.planet)}`,
      value: formatLightDistance(session.distanceKm),
    },
    { label: 'One crossing', value: formatDurationInWords(crossingMs / MS_PER_SEC) },
    {
      label: 'Crossings by the end',
      value: formatCrossingCount(session.earthLengthMs / crossingMs),
    },
  ];
  return <FactGroup legend="Your light" facts={facts} />;
}
