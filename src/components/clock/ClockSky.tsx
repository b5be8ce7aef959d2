import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isGiant } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import type { ChosenClock } from '@/hooks/useClock';
import { useClockSkyLayout } from '@/hooks/useClockSkyLayout';
import { useSelectedPlanet } from '@/hooks/useSelectedPlanet';
import { Icon, type IconName } from '../controls/Icon';
import { PlanetStrip } from '../sky/PlanetStrip';
import { PlanetSwipeArea } from '../sky/PlanetSwipeArea';
import { Dial } from './Dial';
import { StripTime } from './StripTime';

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
  const { planet } = clock;
  const [, selectPlanet] = useSelectedPlanet();
  const { widthPt, dialSizePt } = useClockSkyLayout();

  return (
    <>
      <PlanetStrip
        selected={planet}
        onSelect={selectPlanet}
        widthPt={widthPt}
        Caption={StripTime}
      />
      <PlanetSwipeArea style={styles.swipeArea}>
        <Dial clock={clock} sizePt={dialSizePt} />
        <View style={styles.notes}>
          <View aria-hidden>
            <Key icon="navigation" color={SKY.bright} label="Mean" />
            <Key icon="radiobox-marked" color={SKY.sunlight} label="True" />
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
