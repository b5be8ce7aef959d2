import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { PlanetId } from '@/astronomy';
import { PLANET_COLORS, SKY } from '@/constants/colors';
import { useTickUtcMs } from '@/contexts/ticker';
import type { OrbitScale } from '@/drawing/orbit';
import { computeKeyframe } from '@/drawing/orbitScene';
import { chooseScaleBarAu } from '@/drawing/scaleBar';

/** Relative to the diagram's radius. */
const MAX_WIDTH_FRACTION = 0.5;

interface ScaleBarProps {
  ptPerAu: number;
  radiusPt: number;
  color: string;
  suffix?: string;
}

function ScaleBar({ ptPerAu, radiusPt, color, suffix = '' }: ScaleBarProps): ReactElement {
  const lengthAu = chooseScaleBarAu(ptPerAu, radiusPt * MAX_WIDTH_FRACTION);
  return (
    <View style={styles.row}>
      <View
        testID="scale-bar"
        style={[styles.bar, { width: Math.round(lengthAu * ptPerAu), borderColor: color }]}
      />
      <Text variant="bodySmall" allowFontScaling={false} style={styles.label}>
        {`${lengthAu} AU${suffix}`}
      </Text>
    </View>
  );
}

interface Props {
  planet: PlanetId;
  giantScale: OrbitScale;
  radiusPt: number;
}

/** One bar at true scale, and one per orbit when compressed, as each then has its own scale. */
export function ScaleBars({ planet, giantScale, radiusPt }: Props): ReactElement {
  const { scale, earthUnitsPerAu, planetUnitsPerAu } = computeKeyframe(
    planet,
    useTickUtcMs(),
    radiusPt,
    giantScale,
  );
  if (scale === 'true') {
    return <ScaleBar ptPerAu={planetUnitsPerAu} radiusPt={radiusPt} color={SKY.label} />;
  }
  return (
    <View>
      <ScaleBar
        ptPerAu={earthUnitsPerAu}
        radiusPt={radiusPt}
        color={PLANET_COLORS.earth}
        suffix=", inner"
      />
      <ScaleBar
        ptPerAu={planetUnitsPerAu}
        radiusPt={radiusPt}
        color={PLANET_COLORS[planet]}
        suffix=", outer"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
  label: { color: SKY.label, fontSize: 12, lineHeight: 16 },
});
