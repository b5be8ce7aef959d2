import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { computeOrbitState, orbitReading, type PlanetId } from '@/astronomy';
import { KM_PER_AU, LIGHT_KM_PER_SEC } from '@/astronomy/units';
import { BRAND } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTickUtcMs } from '@/contexts/ticker';
import { formatDurationInWords } from '@/format/duration';
import { formatGrouped } from '@/format/numbers';
import { formatAu, formatLightTime } from '@/format/orbit';

interface ColumnProps {
  label: string;
  value: string;
  detail: string;
  textAlign: 'left' | 'center' | 'right';
  valueTestID?: string;
  detailTestID?: string;
}

function Column({
  label,
  value,
  detail,
  textAlign,
  valueTestID,
  detailTestID,
}: ColumnProps): ReactElement {
  const textStyle = { color: BRAND.onFill, textAlign };
  return (
    <View accessible style={styles.column}>
      <Text variant="labelSmall" style={[textStyle, styles.label]}>
        {label}
      </Text>
      <Text testID={valueTestID} variant="headlineSmall" style={[textStyle, styles.value]}>
        {value}
      </Text>
      <Text testID={detailTestID} variant="bodySmall" style={textStyle}>
        {detail}
      </Text>
    </View>
  );
}

export function DistanceCard({ planet }: { planet: PlanetId }): ReactElement {
  const utcMs = useTickUtcMs();
  if (planet === 'earth') {
    const sunDistanceKm = computeOrbitState(planet, utcMs).sunDistanceAu * KM_PER_AU;
    return (
      <View style={styles.card}>
        <Column
          label="Home planet"
          value="You are here"
          detail={`Sunlight takes ${formatDurationInWords(sunDistanceKm / LIGHT_KM_PER_SEC)} to reach you`}
          textAlign="center"
        />
      </View>
    );
  }

  const { distanceAu, distanceKm, lightTimeSec } = orbitReading(planet, utcMs);
  return (
    <View style={styles.card}>
      <Column
        label="Distance"
        value={formatAu(distanceAu)}
        valueTestID="distance-au"
        detail={`${formatGrouped(distanceKm)} km`}
        detailTestID="distance-km"
        textAlign="left"
      />
      <Column
        label="One-way signal"
        value={formatLightTime(lightTimeSec)}
        valueTestID="light-time"
        detail={`Round trip ${formatLightTime(2 * lightTimeSec)}`}
        textAlign="right"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.wideGap,
    borderRadius: RADIUS.panel,
    backgroundColor: BRAND.fill,
  },
  column: { flexGrow: 1, maxWidth: '100%' },
  label: { textTransform: 'uppercase' },
  value: { fontSize: 24, lineHeight: 32 },
});
