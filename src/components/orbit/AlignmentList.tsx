import { memo, type ReactElement } from 'react';
import { nextAlignments, type PlanetId } from '@/astronomy';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import { useTravelTo } from '@/contexts/timeTravel';
import { formatAlignment, type AlignmentText } from '@/format/orbit';
import { MutedText } from '../controls/MutedText';
import { Figure, FigureCard } from '../lists/FigureCard';

const AlignmentCard = memo(function AlignmentCard({
  name,
  day,
  monthAndYear,
  countdown,
  utcMs,
}: AlignmentText & { utcMs: number }): ReactElement {
  const travelTo = useTravelTo();
  return (
    <FigureCard
      testID="alignment"
      lead={<Figure value={day} unit={monthAndYear} />}
      title={name}
      hint="Travels to this moment"
      onPress={() => travelTo(utcMs)}
    >
      <MutedText variant="bodySmall">{countdown}</MutedText>
    </FigureCard>
  );
});

export function AlignmentList({ planet }: { planet: PlanetId }): ReactElement[] {
  const utcMs = useTickUtcMs();
  const clock24 = useSettings((settings) => settings.clock24);
  // Keyed by index, so that keyboard focus stays on a card when its alignment changes.
  return nextAlignments(planet, utcMs).map((alignment, index) => (
    <AlignmentCard
      key={index}
      utcMs={alignment.utcMs}
      {...formatAlignment(alignment, utcMs, clock24)}
    />
  ));
}
