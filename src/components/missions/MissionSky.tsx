import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { planetName } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { formatSite } from '@/format/mission';
import { partOfDay } from '@/format/readings';
import { useSolarReading, type ChosenClock } from '@/hooks/useClock';
import { useTimeFormat } from '@/hooks/useMissions';
import { useSkySize } from '@/hooks/useSkySize';
import type { Mission } from '@/models/mission';
import { LitGlobe } from '../clock/LitGlobe';

const MIN_GLOBE_SIZE_PT = 120;
/** The globe's diameter as a fraction of `SkySize.heightPt`. */
const GLOBE_HEIGHT_RATIO = { phone: 0.28, wide: 0.7 };

function SiteCaption({ mission, clock }: { mission: Mission; clock: ChosenClock }): ReactElement {
  const { trueHours } = useSolarReading(clock);
  return (
    <Text variant="bodyMedium" maxFontSizeMultiplier={1.5} style={styles.caption}>
      {partOfDay(trueHours)} on {formatSite(mission)}
    </Text>
  );
}

/** The mission's planet, centred on the landing longitude and lit by the Sun. */
export function MissionSky({ mission }: { mission: Mission }): ReactElement {
  const { isWide, widthPt, heightPt } = useSkySize();
  const timeFormat = useTimeFormat();
  const clock = { ...timeFormat, planet: mission.planet, longitudeEastDeg: mission.longitudeDeg };
  const maxSizePt = Math.min(
    heightPt * GLOBE_HEIGHT_RATIO[isWide ? 'wide' : 'phone'],
    widthPt - 2 * SPACE.section,
  );
  const sizePt = Math.round(Math.max(MIN_GLOBE_SIZE_PT, maxSizePt));

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={`${planetName(mission.planet)} as the Sun lights it, centred on the landing site`}
        style={{ width: sizePt, height: sizePt }}
      >
        <LitGlobe clock={clock} />
      </View>
      <SiteCaption mission={mission} clock={clock} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.wideGap,
    padding: SPACE.gutter,
  },
  caption: { color: SKY.label, textAlign: 'center' },
});
