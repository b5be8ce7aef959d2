import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from 'react-native-paper';
import { isGiant, PLANET_IDS } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { computeStripLayout } from '@/drawing/strip';
import type { ChosenClock } from '@/hooks/useClock';
import { useSelectedPlanet } from '@/hooks/useSelectedPlanet';
import { useSkySize } from '@/hooks/useSkySize';
import { Icon, type IconName } from '../controls/Icon';
import { PlanetStrip } from '../sky/PlanetStrip';
import { Dial, DIAL_MARGIN_PT } from './Dial';
import { StripTime } from './StripTime';

const SWIPE_PT = 40;
const MIN_DIAL_PT = 180;
const SIDE_LABELS_PT = 100;
const PHONE_DIAL_SHARE = 0.345;

function Key({
  icon,
  color,
  label,
}: {
  icon: IconName;
  color: string;
  label: string;
}): ReactElement {
  return (
    <View style={styles.key}>
      <Icon name={icon} color={color} size={13} />
      <Text variant="bodySmall" maxFontSizeMultiplier={1.2} style={styles.note}>
        {label}
      </Text>
    </View>
  );
}

export function ClockSky({ clock }: { clock: ChosenClock }): ReactElement {
  const [planet, selectPlanet] = useSelectedPlanet();
  const { isWide, widthPt, heightPt } = useSkySize();
  const availablePt = isWide
    ? heightPt - computeStripLayout(widthPt).heightPt - 2 * (DIAL_MARGIN_PT + SPACE.gutter)
    : heightPt * PHONE_DIAL_SHARE;
  const dialPt = Math.round(Math.max(MIN_DIAL_PT, Math.min(availablePt, widthPt - SIDE_LABELS_PT)));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-12, 12])
        .failOffsetY([-16, 16])
        .onEnd(({ translationX }) => {
          const neighbour = PLANET_IDS[PLANET_IDS.indexOf(planet) - Math.sign(translationX)];
          if (neighbour && Math.abs(translationX) > SWIPE_PT) selectPlanet(neighbour);
        }),
    [planet, selectPlanet],
  );

  return (
    <>
      <PlanetStrip
        selected={planet}
        onSelect={selectPlanet}
        widthPt={widthPt}
        Caption={StripTime}
      />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.stage}>
          <Dial clock={clock} sizePt={dialPt} />
          <View style={styles.notes}>
            <View aria-hidden>
              <Key icon="navigation" color={SKY.bright} label="Mean" />
              <Key icon="white-balance-sunny" color={SKY.sunlight} label="True" />
            </View>
            {isGiant(planet) && (
              <Text variant="bodySmall" maxFontSizeMultiplier={1.2} style={styles.note}>
                System III
              </Text>
            )}
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.tight,
  },
  notes: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    bottom: SPACE.gap,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  note: { color: SKY.label },
});
