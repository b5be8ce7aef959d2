import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import { SKY } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { formatPulseResult } from '@/format/pulse';
import { finishTitle, formatEarthEquivalent, formatPlanetLength } from '@/format/session';
import type { Session } from '@/models/session';
import { Dialog } from '../modals/Dialog';
import { KeyValue } from '../modals/KeyValue';
import { Sky } from '../sky/Sky';
import { ProgressArc, ProgressRing } from './ProgressRing';

const RING_WINDOW_HEIGHT_FRACTION = 0.2;

interface Props {
  session: Session;
  onRestart: () => void;
  onDismiss: () => void;
}

export function FinishDialog({ session, onRestart, onDismiss }: Props): ReactElement {
  const ringSizePt = Math.round(useWindowDimensions().height * RING_WINDOW_HEIGHT_FRACTION);
  return (
    <Dialog
      title={finishTitle(session.planet)}
      onDismiss={onDismiss}
      buttons={[
        { label: 'Run again', tone: 'outlined', onPress: onRestart },
        { label: 'Done', onPress: onDismiss },
      ]}
    >
      <Sky style={styles.sky}>
        <ProgressRing length={session} sizePt={ringSizePt}>
          <ProgressArc planetMinutes={session.planetMinutes} sweepDeg={360} />
        </ProgressRing>
        <Text variant="bodyMedium" maxFontSizeMultiplier={1.5} style={styles.result}>
          {formatPulseResult(session)}
        </Text>
      </Sky>
      <KeyValue
        value={formatPlanetLength(session)}
        caption={[session.label, formatEarthEquivalent(session)].filter(Boolean).join(' · ')}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  sky: { alignItems: 'center', gap: SPACE.gap, padding: SPACE.wideGap, borderRadius: RADIUS.card },
  result: { color: SKY.label, textAlign: 'center' },
});
