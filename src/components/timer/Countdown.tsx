import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { planetName } from '@/astronomy';
import { MS_PER_MINUTE } from '@/astronomy/units';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import {
  formatEarthEquivalent,
  formatEarthRemaining,
  formatPlanetRemaining,
} from '@/format/session';
import { formatSessionEnd } from '@/format/sessionEnd';
import type { Session } from '@/models/session';
import { BigTime } from '../controls/BigTime';
import { MutedText } from '../controls/MutedText';

interface Props {
  session: Session;
}

const EndTime = memo(function EndTime({ session, nowMs }: Props & { nowMs: number }): ReactElement {
  const clock24 = useSettings((settings) => settings.clock24);
  return (
    <MutedText aria-live="polite" style={styles.centred}>
      {session.state === 'paused' ? 'Paused' : formatSessionEnd(session, nowMs, clock24)}
    </MutedText>
  );
});

function RemainingTimes({ session }: Props): ReactElement {
  const accent = { color: useTheme().colors.primary };
  const nowMs = useTickUtcMs();
  return (
    <>
      <BigTime testID="session-planet-remaining" digits={formatPlanetRemaining(session, nowMs)} />
      <Text variant="titleLarge" maxFontSizeMultiplier={1.5} style={[styles.centred, accent]}>
        <Text
          testID="session-earth-remaining"
          variant="titleLarge"
          maxFontSizeMultiplier={1.5}
          style={accent}
        >
          {formatEarthRemaining(session, nowMs)}
        </Text>
        {' on Earth'}
      </Text>
      <EndTime session={session} nowMs={nowMs - (nowMs % MS_PER_MINUTE)} />
    </>
  );
}

export function Countdown({ session }: Props): ReactElement {
  return (
    <View role="timer">
      <MutedText maxFontSizeMultiplier={1.5} style={styles.centred}>
        {planetName(session.planet)} minutes left, of {session.planetMinutes}
        {session.planet !== 'earth' && ` (${formatEarthEquivalent(session)})`}
      </MutedText>
      <RemainingTimes session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
