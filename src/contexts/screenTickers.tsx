import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Ticker, type TickerProps } from './ticker';
import { useTravelUtcMs } from './timeTravel';

type Props = Pick<TickerProps, 'msUntilChange' | 'children'>;

/** The present, while this screen shows. */
export function LiveTicker(props: Props): ReactElement {
  return <Ticker {...props} isPaused={!useIsFocused()} />;
}

/** The time on view, while this screen shows: the present, or the instant travelled to. */
export function ViewTicker(props: Props): ReactElement {
  const isFocused = useIsFocused();
  const travelUtcMs = useTravelUtcMs();
  // A hidden screen does not follow a scrubber on another.
  return <Ticker {...props} isPaused={!isFocused} heldUtcMs={isFocused ? travelUtcMs : null} />;
}
