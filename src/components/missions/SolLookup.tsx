import { memo, useState, type ReactElement } from 'react';
import { useTickUtcMs } from '@/contexts/ticker';
import { parseSol } from '@/format/mission';
import { accept } from '@/format/parsed';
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
  // While `typedText` is null, the field follows `currentSol`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const parsed = typedText?.trim() ? parseSol(typedText, clock) : accept(currentSol);
  const sol = parsed.ok ? parsed.value : currentSol;

  function stepSol(offset: number): void {
    const nextText = String(sol + offset);
    if (parseSol(nextText, clock).ok) setTypedText(nextText);
  }

  // The result is above the input, where the keyboard cannot cover it.
  return (
    <>
      <SolSpanCard sol={sol} span={solSpan(clock, sol)} />
      <TextField
        testID="sol-lookup"
        label="Look up a sol"
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        value={typedText ?? String(currentSol)}
        placeholder={String(currentSol)}
        onChangeText={setTypedText}
        error={parsed.ok ? undefined : parsed.message}
        before={<StepButton icon="minus" label="Previous sol" onStep={() => stepSol(-1)} />}
        after={<StepButton icon="plus" label="Next sol" onStep={() => stepSol(1)} />}
      />
    </>
  );
});

/** Converts a sol number to its start and end in UTC. */
export function SolLookup({ clock }: Props): ReactElement {
  const { sol } = solReading(clock, useTickUtcMs());
  return <LookupForm clock={clock} currentSol={sol} />;
}
