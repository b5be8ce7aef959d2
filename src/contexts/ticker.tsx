import { createContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { firstStepMs, msUntilEarthSecond } from '@/models/ticks';
import { useIsForeground } from './foreground';
import { useRequired } from './required';
import { useServices } from './services';

const TickContext = createContext<number | null>(null);

export interface TickerProps {
  /** The wait until the next change to show. Keep it stable. Ticks come at least once a second. */
  msUntilChange?: (nowMs: number) => number;
  /** An instant to hold in place of the present. */
  heldUtcMs?: number | null;
  isPaused?: boolean;
  children: ReactNode;
}

/** One timer for all that is inside. A tick redraws only the callers of `useTickUtcMs`. */
export function Ticker({
  msUntilChange = msUntilEarthSecond,
  heldUtcMs = null,
  isPaused = false,
  children,
}: TickerProps): ReactElement {
  const { clock } = useServices().device;
  const [nowMs, setNowMs] = useState(clock);
  const isTicking = useIsForeground() && !isPaused && heldUtcMs === null;

  // A layout effect, so that the first frame after a pause is already current.
  useLayoutEffect(() => {
    if (!isTicking) return;
    let timeout: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      const tickMs = clock();
      setNowMs(tickMs);
      timeout = setTimeout(tick, firstStepMs(msUntilChange(tickMs)));
    };
    tick();
    return () => clearTimeout(timeout);
  }, [clock, isTicking, msUntilChange]);

  return <TickContext value={heldUtcMs ?? nowMs}>{children}</TickContext>;
}

/** The nearest ticker's time. Call it in the smallest component that shows a figure. */
export function useTickUtcMs(): number {
  return useRequired(TickContext);
}
