import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MS_PER_SEC } from '@/astronomy/units';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTickUtcMs } from '@/contexts/ticker';
import { clockText } from '@/format/clock';
import { formatLongitude } from '@/format/longitude';
import { useMsUntilFaceSecond, useSolarReading, type ChosenClock } from '@/hooks/useClock';
import { faceSecondSec } from '@/models/hourMode';
import { placeAt } from '@/models/places';
import { BigTime } from '../controls/BigTime';
import { MutedText } from '../controls/MutedText';
import { Touchable } from '../controls/Touchable';

/** A clock whose second lasts longer than this would look stopped. */
const SLOW_SECOND_SEC = 2;

interface Props {
  clock: ChosenClock;
}

function Digits({ clock }: Props): ReactElement {
  return <BigTime testID="mean-time" {...clockText(useSolarReading(clock).meanHours, clock)} />;
}

function SlowSecond({ clock }: Props): ReactElement {
  const { colors } = useTheme();
  const leftSec = useMsUntilFaceSecond(clock)(useTickUtcMs()) / MS_PER_SEC;
  const goneShare = Math.max(0, 1 - leftSec / faceSecondSec(clock.planet, clock.hourMode));
  return (
    <View aria-hidden style={styles.slow}>
      <View style={[styles.track, { backgroundColor: colors.primaryContainer }]}>
        <View style={{ width: `${goneShare * 100}%`, backgroundColor: colors.primary }} />
      </View>
      <MutedText variant="bodySmall">Next second in {Math.ceil(leftSec)} s</MutedText>
    </View>
  );
}

export function MeanTime({ clock, onPress }: Props & { onPress: () => void }): ReactElement {
  const { planet, hourMode, longitudeEastDeg } = clock;
  const place = placeAt(planet, longitudeEastDeg);
  const isMtc = planet === 'mars' && longitudeEastDeg === 0;
  return (
    <Touchable onPress={onPress} accessibilityHint="Switches the hour mode" style={styles.clock}>
      <MutedText style={styles.status}>
        Mean solar time at {formatLongitude(longitudeEastDeg)}
        {place && ` · ${isMtc ? 'MTC' : place.name}`}
      </MutedText>
      <Digits clock={clock} />
      {faceSecondSec(planet, hourMode) > SLOW_SECOND_SEC && <SlowSecond clock={clock} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', borderRadius: RADIUS.card, marginBottom: -SPACE.tight },
  status: { textAlign: 'center' },
  slow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.gap,
    marginTop: -SPACE.tight,
    paddingBottom: SPACE.tight,
  },
  track: { flexDirection: 'row', width: 96, height: 4, borderRadius: 2, overflow: 'hidden' },
});
