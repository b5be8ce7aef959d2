import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isGiant } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { useTravelPanelState } from '@/contexts/timeTravel';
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
const MIN_COMPACT_DIAL_PT = 110;
const TIME_AND_PANEL_HEIGHT_PT = 272;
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

function useDialSizePt(): number {
  const { isWide, widthPt, heightPt } = useSkySize();
  const [isPanelOpen] = useTravelPanelState();
  const availablePt = heightPt - computeStripLayout(widthPt).heightPt - 2 * DIAL_MARGIN_PT;
  const preferredPt = isWide ? availablePt - 2 * SPACE.gutter : heightPt * PHONE_DIAL_SHARE;
  const sizePt = Math.max(MIN_DIAL_PT, Math.min(preferredPt, widthPt - SIDE_LABELS_PT));
  if (isWide || !isPanelOpen) return Math.round(sizePt);

  // On a short phone the dial shrinks, so that the time stays visible above the panel.
  const maxSizePt = availablePt - TIME_AND_PANEL_HEIGHT_PT;
  return Math.round(Math.max(MIN_COMPACT_DIAL_PT, Math.min(sizePt, maxSizePt)));
}

export function ClockSky({ clock }: { clock: ChosenClock }): ReactElement {
  const { planet } = clock;
  const [, selectPlanet] = useSelectedPlanet();
  const { widthPt } = useSkySize();
  const dialPt = useDialSizePt();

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
