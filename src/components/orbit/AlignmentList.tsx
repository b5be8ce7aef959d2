import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { nextAlignments, type PlanetId } from '@/astronomy';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import { useTravelTo } from '@/contexts/timeTravel';
import { formatAlignment, formatAlignmentTitle, type AlignmentText } from '@/format/orbit';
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

/** The next two alignments, under the name of the current one if the view is at its instant. */
export function AlignmentList({ planet }: { planet: PlanetId }): ReactElement {
  const { colors } = useTheme();
  const utcMs = useTickUtcMs();
  const clock24 = useSettings((settings) => settings.clock24);
  const current = nextAlignments(planet, utcMs - 1).find((alignment) => alignment.utcMs === utcMs);

  return (
    <>
      {current && (
        <Text variant="titleMedium" style={[styles.title, { color: colors.primary }]}>
          {formatAlignmentTitle(planet, current.kind)}
        </Text>
      )}
      {nextAlignments(planet, utcMs).map((alignment, index) => (
        <AlignmentCard
          key={index}
          utcMs={alignment.utcMs}
          {...formatAlignment(alignment, utcMs, clock24)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { textAlign: 'center' },
});
