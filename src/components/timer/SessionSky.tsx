import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SKY } from '@/constants/colors';
import { COLUMN_MAX_WIDTH_PT, SPACE } from '@/constants/layout';
import { useTickUtcMs } from '@/contexts/ticker';
import { drawCaptionScrim } from '@/drawing/pulse';
import { formatPulsePosition, formatPulseTotals } from '@/format/pulse';
import { useSkySize } from '@/hooks/useSkySize';
import { remainingMs, type Session } from '@/models/session';
import { Picture } from '../sky/Picture';
import { ProgressArc, ProgressRing } from './ProgressRing';
import { PulseBar } from './PulseBar';

const MIN_RING_PT = 112;
/** The pulse bar, its captions, and the padding and gaps of `styles.stage`. */
const PULSE_SECTION_HEIGHT_PT = 112;
const WIDE_CONTENT_FRACTION = 0.86;
const SWEEP_STEP_DEG = 0.5;

function RemainingArc({ session }: { session: Session }): ReactElement {
  const sweepDeg = (360 * remainingMs(session, useTickUtcMs())) / session.earthLengthMs;
  return (
    <ProgressArc
      planetMinutes={session.planetMinutes}
      sweepDeg={Math.ceil(sweepDeg / SWEEP_STEP_DEG) * SWEEP_STEP_DEG}
      isPaused={session.state === 'paused'}
    />
  );
}

function PulseCaption({ session }: { session: Session }): ReactElement {
  const nowMs = useTickUtcMs();
  return (
    <View accessible>
      <Text variant="labelLarge" maxFontSizeMultiplier={1.5} style={styles.position}>
        {formatPulsePosition(session, nowMs)}
      </Text>
      <Text variant="bodySmall" maxFontSizeMultiplier={1.5} style={styles.totals}>
        {formatPulseTotals(session, nowMs)}
      </Text>
    </View>
  );
}

interface Props {
  session: Session;
  /** Height to leave visible under the sky in the narrow layout. */
  reservedHeightPt: number;
}

export function SessionSky({ session, reservedHeightPt }: Props): ReactElement {
  const scrim = useMemo(() => drawCaptionScrim(), []);
  const { isWide, widthPt, heightPt, marginPt } = useSkySize();
  const contentWidthPt = isWide ? widthPt * WIDE_CONTENT_FRACTION : widthPt - 2 * SPACE.section;
  const contentHeightPt = heightPt - (isWide ? 2 * marginPt : reservedHeightPt);
  const maxRingPt = Math.min(contentWidthPt, contentHeightPt - PULSE_SECTION_HEIGHT_PT);

  return (
    <View style={styles.stage}>
      <View style={styles.scrim}>
        <Picture drawing={scrim} preserveAspectRatio="none" />
      </View>
      <ProgressRing length={session} sizePt={Math.max(MIN_RING_PT, Math.floor(maxRingPt))}>
        <RemainingArc session={session} />
      </ProgressRing>
      <View style={styles.pulse}>
        {session.planet !== 'earth' && (
          <PulseBar session={session} widthPt={Math.min(contentWidthPt, COLUMN_MAX_WIDTH_PT)} />
        )}
        <PulseCaption session={session} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: SPACE.gap,
    padding: SPACE.gutter,
  },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '40%' },
  pulse: { alignItems: 'center', gap: SPACE.tight, maxWidth: '100%' },
  position: { color: SKY.bright, textAlign: 'center' },
  totals: { color: SKY.label, textAlign: 'center' },
});
