import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { planetName, type PlanetId } from '@/astronomy';
import { RADIUS, SPACE } from '@/constants/layout';
import { parsePlanetMinutes } from '@/format/planetMinutes';
import { Sky } from '../sky/Sky';
import { ProgressArc, ProgressRing } from './ProgressRing';

const MAX_RING_SIZE_PT = 420;
const RING_WINDOW_WIDTH_FRACTION = 0.41;

interface Props {
  planet: PlanetId;
  minutesText: string;
}

/** Previews the full ring that a session of the form's values would start with. */
export function PresetSky({ planet, minutesText }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const ringSizePt = Math.min(MAX_RING_SIZE_PT, Math.round(width * RING_WINDOW_WIDTH_FRACTION));
  const parsed = parsePlanetMinutes(minutesText);
  const planetMinutes = parsed.ok ? parsed.value : 1;
  return (
    <Sky style={styles.sky}>
      <View accessible role="img" aria-label={`${planetName(planet)} inside the timer’s ring`}>
        <ProgressRing length={{ planet, planetMinutes }} sizePt={ringSizePt}>
          <ProgressArc planetMinutes={planetMinutes} sweepDeg={360} />
        </ProgressRing>
      </View>
    </Sky>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexGrow: 1,
    minHeight: 460,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACE.gap,
    borderRadius: RADIUS.panel,
  },
});
