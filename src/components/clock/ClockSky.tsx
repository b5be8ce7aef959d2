import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isGiant } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { computeStripLayout } from '@/drawing/strip';
import type { ChosenClock } from '@/hooks/useClock';
import { useSelectedPlanet } from '@/hooks/useSelectedPlanet';
import { useSkySize } from '@/hooks/useSkySize';
import { Icon, type IconName } from '../controls/Icon';
import { PlanetStrip } from '../sky/PlanetStrip';
import { PlanetSwipeArea } from '../sky/PlanetSwipeArea';
import { Dial, DIAL_MARGIN_PT } from './Dial';
import { StripTime } from './StripTime';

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

  return (
    <>
      <PlanetStrip
        selected={planet}
        onSelect={selectPlanet}
        widthPt={widthPt}
        Caption={StripTime}
      />
      <PlanetSwipeArea style={styles.swipeArea}>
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
      </PlanetSwipeArea>
    </>
  );
}

const styles = StyleSheet.create({
  swipeArea: {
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
