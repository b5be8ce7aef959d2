import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PLANET_COLORS } from '@/constants/colors';
import { SPACE } from '@/constants/layout';
import { rowSpread } from '@/drawing/globe';
import {
  formatEarthEquivalent,
  formatPlanetLength,
  sessionSummary,
  sessionTitle,
} from '@/format/session';
import type { SessionPlan } from '@/models/session';
import { MutedText } from '../controls/MutedText';
import { RoundButton } from '../controls/RoundButton';
import { Figure, FigureCard } from '../lists/FigureCard';
import { Planet } from '../sky/Planet';

const PLANET_SIZE_PT = 32;
const MAX_RING_SPAN_PT = 40;
/** Below this window width the lengths would wrap beside the planet. */
const PLANET_MIN_WINDOW_WIDTH_PT = 360;

interface Props {
  plan: SessionPlan;
  onEdit: () => void;
  onStart: () => void;
}

export function PresetCard({ plan, onEdit, onStart }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isPlanetVisible = width / fontScale >= PLANET_MIN_WINDOW_WIDTH_PT;
  const planetSizePt = Math.min(PLANET_SIZE_PT, MAX_RING_SPAN_PT / rowSpread(plan.planet));

  return (
    <FigureCard
      testID="preset-card"
      lead={<Figure value={String(plan.planetMinutes)} unit="min" />}
      title={sessionTitle(plan)}
      stripeColor={PLANET_COLORS[plan.planet]}
      hint="Edits this timer"
      onPress={onEdit}
      trailing={
        <RoundButton
          testID="session-start"
          icon="play"
          tone="filled"
          label={`Start ${sessionSummary(plan)}`}
          onPress={onStart}
        />
      }
    >
      <View style={styles.details}>
        {isPlanetVisible && (
          <View style={styles.planet}>
            <Planet planet={plan.planet} sizePt={planetSizePt} />
          </View>
        )}
        <View style={styles.lengths}>
          <MutedText variant="bodySmall">{formatPlanetLength(plan)}</MutedText>
          {plan.planet !== 'earth' && (
            <MutedText variant="labelMedium">{formatEarthEquivalent(plan)}</MutedText>
          )}
        </View>
      </View>
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: SPACE.tight },
  planet: { width: PLANET_SIZE_PT, minHeight: 36, alignItems: 'center', justifyContent: 'center' },
  lengths: { flex: 1 },
});
