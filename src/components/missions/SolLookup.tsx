import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { useTickUtcMs } from '@/contexts/ticker';
import { formatLocalSolSpan, parseSol } from '@/format/mission';
import { accept } from '@/format/parsed';
import { useTimeFormat } from '@/hooks/useMissions';
import { solReading, solSpan, type MissionClock } from '@/models/sols';
import { StepButton } from '../controls/StepButton';
import { TextField } from '../forms/TextField';
import { SolSpanCard } from './SolSpanCard';

interface Props {
  clock: MissionClock;
}

/** Memoized, so that ticks do not re-render the input. */
const LookupForm = memo(function LookupForm({
  clock,
  currentSol,
}: Props & { currentSol: number }): ReactElement {
  const { clock24 } = useTimeFormat();
  // While `typedText` is null, the field follows `currentSol`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const parsed = typedText?.trim() ? parseSol(typedText, clock) : accept(currentSol);
  const sol = parsed.ok ? parsed.value : currentSol;
  const span = solSpan(clock, sol);

  function stepSol(offset: number): void {
    const nextText = String(sol + offset);
    if (parseSol(nextText, clock).ok) setTypedText(nextText);
  }

  // The result is above the input, where the keyboard cannot cover it.
  return (
    <View style={styles.container}>
      <SolSpanCard sol={sol} span={span} />
      <TextField
        testID="sol-lookup"
        label="Look up a sol"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        value={typedText ?? String(currentSol)}
        placeholder={String(currentSol)}
        onChangeText={setTypedText}
        hint={formatLocalSolSpan(span, clock24)}
        error={parsed.ok ? undefined : parsed.message}
        before={<StepButton icon="minus" label="Previous sol" onStep={() => stepSol(-1)} />}
        after={<StepButton icon="plus" label="Next sol" onStep={() => stepSol(1)} />}
      />
    </View>
  );
});

/** Converts a sol number to its start and end in UTC. */
export function SolLookup({ clock }: Props): ReactElement {
  const { sol } = solReading(clock, useTickUtcMs());
  return <LookupForm clock={clock} currentSol={sol} />;
}

const styles = StyleSheet.create({
  container: { gap: SPACE.gap, marginVertical: SPACE.tight },
});
