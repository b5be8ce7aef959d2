import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowSpread } from '@/drawing/globe';
import { drawRingProgress, drawRingTrack } from '@/drawing/progressRing';
import type { SessionLength } from '@/models/session';
import { Picture } from '../sky/Picture';
import { Planet } from '../sky/Planet';

/** Fractions of the ring's size. A ringed planet's drawing includes its rings. */
const GLOBE_FRACTION = 0.7;
const RINGED_GLOBE_FRACTION = 0.8;

interface ProgressArcProps {
  planetMinutes: number;
  sweepDeg: number;
  isPaused?: boolean;
}

/** A separate Svg, because Android redraws a whole Svg when any child changes. */
export const ProgressArc = memo(function ProgressArc({
  planetMinutes,
  sweepDeg,
  isPaused = false,
}: ProgressArcProps): ReactElement {
  return <Picture drawing={drawRingProgress(planetMinutes, sweepDeg, isPaused)} />;
});

interface ProgressRingProps {
  length: Pick<SessionLength, 'planet' | 'planetMinutes'>;
  sizePt: number;
  /** The `ProgressArc` layer. */
  children: ReactNode;
}

export function ProgressRing({ length, sizePt, children }: ProgressRingProps): ReactElement {
  const { planet, planetMinutes } = length;
  const track = useMemo(() => drawRingTrack(planet, planetMinutes), [planet, planetMinutes]);
  const drawingSizePt = sizePt * (rowSpread(planet) > 1 ? RINGED_GLOBE_FRACTION : GLOBE_FRACTION);

  return (
    <View style={[styles.ring, { width: sizePt, height: sizePt }]}>
      <View style={StyleSheet.absoluteFill}>
        <Picture drawing={track} />
      </View>
      <Planet planet={planet} sizePt={drawingSizePt / rowSpread(planet)} />
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
