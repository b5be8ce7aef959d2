// Each body is a static drawing in its own view, so a frame changes only transforms and opacity.
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { PLANET_IDS, type PlanetId } from '@/astronomy';
import { drawSun } from '@/drawing/orbit';
import type { DiagramMetrics, OrbitScene } from '@/drawing/orbitScene';
import { centredDrawing } from '@/drawing/shapes';
import { computeWeight } from '@/drawing/strip';
import { Picture } from '../sky/Picture';
import { Planet } from '../sky/Planet';

interface Props {
  scene: DerivedValue<OrbitScene>;
  position: DerivedValue<number>;
  metrics: DiagramMetrics;
}

interface CrossfadedPlanetProps extends Pick<Props, 'position'> {
  planet: PlanetId;
  sizePt: number;
}

function CrossfadedPlanet({ planet, sizePt, position }: CrossfadedPlanetProps): ReactElement {
  const index = PLANET_IDS.indexOf(planet);
  // The weight is doubled, so that one of two adjacent planets is always opaque.
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * computeWeight(position.get(), index)),
  }));
  return (
    <Animated.View style={[styles.layer, opacityStyle]}>
      <Planet planet={planet} sizePt={sizePt} />
    </Animated.View>
  );
}

export const OrbitMarkers = memo(function OrbitMarkers({
  scene,
  position,
  metrics,
}: Props): ReactElement {
  const { markerDiameterPt } = metrics;
  const sunDiameterPt = 2 * metrics.sunGlowRadiusPt;
  const sunDrawing = useMemo(() => centredDrawing(drawSun(100)), []);

  const sunStyle = useAnimatedStyle(() => ({ transform: [{ scale: scene.get().sunScale }] }));
  const earthStyle = useAnimatedStyle(() => {
    const { earth, earthMarkerScale } = scene.get();
    const { x, y } = earth.position;
    return { transform: [{ translateX: x }, { translateY: y }, { scale: earthMarkerScale }] };
  });
  const planetStyle = useAnimatedStyle(() => {
    const { x, y } = scene.get().planet.position;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <Animated.View
        testID="orbit-marker-sun"
        style={[styles.layer, { width: sunDiameterPt, height: sunDiameterPt }, sunStyle]}
      >
        <Picture drawing={sunDrawing} />
      </Animated.View>
      <Animated.View testID="orbit-marker-earth" style={[styles.layer, earthStyle]}>
        <Planet planet="earth" sizePt={markerDiameterPt} />
      </Animated.View>
      <Animated.View
        testID="orbit-marker-planet"
        style={[styles.layer, { width: markerDiameterPt, height: markerDiameterPt }, planetStyle]}
      >
        {PLANET_IDS.map((planet) => (
          <CrossfadedPlanet
            key={planet}
            planet={planet}
            sizePt={markerDiameterPt}
            position={position}
          />
        ))}
      </Animated.View>
    </>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
