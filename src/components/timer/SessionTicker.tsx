import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Ticker, type TickerProps } from '@/contexts/ticker';
import type { Session } from '@/models/session';

interface Props extends Pick<TickerProps, 'msUntilChange' | 'children'> {
  session: Session;
}

/** Ticks only while `session` is running and the screen is focused. */
export function SessionTicker({ session, ...tickerProps }: Props): ReactElement {
  const isFocused = useIsFocused();
  return <Ticker {...tickerProps} isPaused={!isFocused || session.state !== 'running'} />;
}
