import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useTickUtcMs } from '@/contexts/ticker';
import { useTravelUtcMs } from '@/contexts/timeTravel';
import { explainReading } from '@/format/explanations';
import { READING_IDS, readingTexts, type ClockMoment, type ReadingId } from '@/format/readings';
import { useNextNoonUtcMs, useSolarReading, type ChosenClock } from '@/hooks/useClock';
import { ExplanationDialog } from '../modals/ExplanationDialog';
import { ReadingTile } from './ReadingTile';

function ReadingExplanation(props: {
  id: ReadingId;
  moment: ClockMoment;
  onClose: () => void;
}): ReactElement {
  // Held still: a dialog is a live region, so a screen reader would speak every tick.
  const [moment] = useState(props.moment);
  const { prefix = '', figure, detail } = readingTexts(moment)[props.id];
  return (
    <ExplanationDialog
      {...explainReading(props.id, moment.face.planet, moment.reading.solarLongitudeDeg)}
      keyValue={{ value: prefix + figure, caption: detail }}
      onClose={props.onClose}
    />
  );
}

export function Readings({ clock }: { clock: ChosenClock }): ReactElement {
  const [explainedId, setExplainedId] = useState<ReadingId | null>(null);
  const utcMs = useTickUtcMs();
  const moment: ClockMoment = {
    face: clock,
    utcMs,
    isLive: useTravelUtcMs() === null,
    reading: useSolarReading(clock),
    noonUtcMs: useNextNoonUtcMs(clock, utcMs),
  };
  const texts = readingTexts(moment);

  return (
    <View style={styles.grid}>
      {READING_IDS.map((id) => (
        <ReadingTile key={id} id={id} {...texts[id]} onPress={setExplainedId} />
      ))}
      {explainedId && (
        <ReadingExplanation id={explainedId} moment={moment} onClose={() => setExplainedId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
});
