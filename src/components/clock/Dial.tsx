import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { planetName } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { DIAL_MARGIN_PT } from '@/constants/layout';
import {
  DIAL_FACE,
  dialAngleDeg,
  dialGlobeShare,
  MEAN_TIME_HAND,
  TRUE_TIME_HAND,
} from '@/drawing/dial';
import type { Drawing } from '@/drawing/shapes';
import { formatDialHour } from '@/format/clock';
import { useSolarReading, type ChosenClock } from '@/hooks/useClock';
import { Picture } from '../sky/Picture';
import { LitGlobe } from './LitGlobe';

const LABEL_WIDTH_PT = 60;
const LABEL_HEIGHT_PT = 18;

const Hand = memo(function Hand({
  drawing,
  rotate,
}: {
  drawing: Drawing;
  rotate: string;
}): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
      <Picture drawing={drawing} />
    </View>
  );
});

function Hands({ clock }: { clock: ChosenClock }): ReactElement {
  const { meanHours, trueHours } = useSolarReading(clock);
  return (
    <>
      <Hand drawing={TRUE_TIME_HAND} rotate={`${dialAngleDeg(trueHours).toFixed(1)}deg`} />
      <Hand drawing={MEAN_TIME_HAND} rotate={`${dialAngleDeg(meanHours).toFixed(1)}deg`} />
    </>
  );
}

export function Dial({ clock, sizePt }: { clock: ChosenClock; sizePt: number }): ReactElement {
  const centred = { left: (sizePt - LABEL_WIDTH_PT) / 2, textAlign: 'center' } as const;
  const middle = { top: (sizePt - LABEL_HEIGHT_PT) / 2 };
  const labels = [
    { hours: 12, place: { ...centred, top: -DIAL_MARGIN_PT } },
    { hours: 18, place: { ...middle, left: sizePt } },
    { hours: 0, place: { ...centred, bottom: -DIAL_MARGIN_PT } },
    { hours: 6, place: { ...middle, right: sizePt, textAlign: 'right' } },
  ] as const;

  return (
    <View
      accessible
      role="img"
      aria-label={`${planetName(clock.planet)} as the Sun lights it, inside a dial that marks mean and true solar time`}
      style={[styles.dial, { width: sizePt, height: sizePt }]}
    >
      <Picture drawing={DIAL_FACE} />
      <View
        testID="clock-globe"
        style={{ position: 'absolute', inset: (sizePt * (1 - dialGlobeShare(clock.planet))) / 2 }}
      >
        <LitGlobe clock={clock} />
      </View>
      {labels.map(({ hours, place }) => (
        <Text
          key={hours}
          variant="bodySmall"
          allowFontScaling={false}
          style={[styles.label, place]}
        >
          {formatDialHour(hours, clock)}
        </Text>
      ))}
      <Hands clock={clock} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A turned hand's square reaches over the strip.
  dial: { pointerEvents: 'none', marginVertical: DIAL_MARGIN_PT },
  label: { position: 'absolute', width: LABEL_WIDTH_PT, color: SKY.label },
});
