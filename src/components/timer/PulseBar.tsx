import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '@/constants/layout';
import { useTickUtcMs } from '@/contexts/ticker';
import { rowSpread } from '@/drawing/globe';
import { drawPulseTrack, PULSE_RADIUS_PT } from '@/drawing/pulse';
import { getCrossingMs, getPulse } from '@/models/pulse';
import { elapsedMs, type Session } from '@/models/session';
import { Picture } from '../sky/Picture';
import { Planet } from '../sky/Planet';
import { BounceRipple, RIPPLE_DURATION_MS } from './BounceRipple';
import { PulseMarker } from './PulseMarker';
import { SessionTicker } from './SessionTicker';

const PLANET_SIZE_PT = 28;
/** The smallest movement that triggers a redraw. */
const STEP_PT = 0.5;
const REDUCED_MOTION_STEP_COUNT = 20;

interface PulseProps {
  session: Session;
  trackPt: number;
  /** Discrete positions per crossing. */
  stepCount: number;
  isStatic: boolean;
}

function Pulse({ session, trackPt, stepCount, isStatic }: PulseProps): ReactElement {
  const { crossingCount, crossingFraction, isReturning } = getPulse(session, useTickUtcMs());
  const stepIndex = Math.floor(crossingFraction * stepCount);
  const isBouncing = crossingFraction * getCrossingMs(session) < RIPPLE_DURATION_MS;
  return (
    <>
      {isBouncing && !isStatic && <BounceRipple xPt={isReturning ? trackPt : 0} />}
      {/* The key makes the direction and the offset change in the same frame. */}
      <PulseMarker
        key={crossingCount}
        offsetPt={(stepIndex / stepCount) * trackPt}
        isReturning={isReturning}
        isStatic={isStatic}
      />
    </>
  );
}

/** Earth, the session's planet and the light pulse between them. */
export function PulseBar({
  session,
  widthPt,
}: {
  session: Session;
  widthPt: number;
}): ReactElement {
  const isMotionReduced = useReducedMotion();
  const planetWidthPt = PLANET_SIZE_PT * rowSpread(session.planet);
  const trackPt = Math.round(widthPt - PLANET_SIZE_PT - planetWidthPt - 2 * SPACE.gap);
  const track = useMemo(() => drawPulseTrack(trackPt), [trackPt]);

  const stepCount = isMotionReduced ? REDUCED_MOTION_STEP_COUNT : trackPt / STEP_PT;
  const stepMs = getCrossingMs(session) / stepCount;
  const getStepDelayMs = useCallback(
    (nowMs: number) => stepMs - (elapsedMs(session, nowMs) % stepMs),
    [session, stepMs],
  );

  return (
    <View aria-hidden style={styles.bar}>
      <Planet planet="earth" sizePt={PLANET_SIZE_PT} />
      <View testID="pulse-track" style={[styles.track, { width: trackPt }]}>
        <Picture drawing={track} />
        <SessionTicker session={session} msUntilChange={getStepDelayMs}>
          <Pulse
            session={session}
            trackPt={trackPt}
            stepCount={stepCount}
            isStatic={isMotionReduced || session.state === 'paused'}
          />
        </SessionTicker>
      </View>
      <View style={[styles.destination, { width: planetWidthPt }]}>
        <Planet planet={session.planet} sizePt={PLANET_SIZE_PT} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  track: { height: 2 * PULSE_RADIUS_PT, zIndex: 1 },
  destination: { alignItems: 'center' },
});
