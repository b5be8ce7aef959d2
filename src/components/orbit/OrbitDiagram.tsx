import { useLayoutEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { orbitReading, PLANET_IDS, planetName, type PlanetId } from '@/astronomy';
import { PLANET_COLORS } from '@/constants/colors';
import { useTickUtcMs } from '@/contexts/ticker';
import type { OrbitScale } from '@/drawing/orbit';
import {
  computeKeyframe,
  computeOrbitScene,
  type DiagramMetrics,
  type OrbitScene,
} from '@/drawing/orbitScene';
import { OrbitLabel } from './OrbitLabel';
import { OrbitLines } from './OrbitLines';
import { OrbitMarkers } from './OrbitMarkers';

interface Props {
  /** The planet nearest to `position`. It supplies the text and the orbit colour. */
  planet: PlanetId;
  position: DerivedValue<number>;
  giantScale: OrbitScale;
  metrics: DiagramMetrics;
}

function useOrbitScene(
  { position, giantScale, metrics }: Props,
  utcMs: number,
): DerivedValue<OrbitScene> {
  const keyframes = useMemo(
    () => PLANET_IDS.map((planet) => computeKeyframe(planet, utcMs, metrics.radiusPt, giantScale)),
    [utcMs, metrics, giantScale],
  );
  const sharedKeyframes = useSharedValue(keyframes);
  useLayoutEffect(() => sharedKeyframes.set(keyframes), [sharedKeyframes, keyframes]);
  return useDerivedValue(() => computeOrbitScene(sharedKeyframes.get(), position.get(), metrics));
}

export function OrbitDiagram(props: Props): ReactElement {
  const { planet, position, metrics } = props;
  const utcMs = useTickUtcMs();
  const scene = useOrbitScene(props, utcMs);
  const name = planetName(planet);
  const angleText = `${Math.round(orbitReading(planet, utcMs).earthSunPlanetDeg)}°`;
  const labelProps = { scene, fontSizePt: metrics.fontSizePt };

  return (
    <View
      accessible
      role="img"
      aria-label={
        planet === 'earth'
          ? 'The orbit of Earth around the Sun'
          : `The orbits of Earth and ${name}, which are ${angleText} apart as seen from the Sun`
      }
      testID="orbit-diagram"
      style={[styles.diagram, { width: metrics.widthPt, height: metrics.heightPt }]}
    >
      <OrbitLines scene={scene} metrics={metrics} planetColor={PLANET_COLORS[planet]} />
      <OrbitMarkers scene={scene} metrics={metrics} position={position} />
      <OrbitLabel {...labelProps} name="planet" text={name} />
      {planet !== 'earth' && (
        <>
          <OrbitLabel {...labelProps} name="earth" text="Earth" />
          <OrbitLabel {...labelProps} name="angle" text={angleText} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Absolute children without offsets are centred, which puts their origin at the Sun.
  diagram: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
