import { localDayCount, type PlanetId } from '@/astronomy';
import { modulo } from '@/astronomy/math';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import { formatClock } from '@/format/clock';

/** Always stretched and 24-hour, so that eight worlds fit in a row and compare at a glance. */
export function StripTime({ planet }: { planet: PlanetId }): string {
  const longitudeEastDeg = useSettings((settings) => settings.longitudesDeg[planet]);
  const meanHours = 24 * modulo(localDayCount(planet, useTickUtcMs(), longitudeEastDeg), 1);
  return formatClock(meanHours, { planet, hourMode: 'stretched', clock24: true }, 'minutes');
}
