import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { PLANET_COLORS, SKY } from '@/constants/colors';
import { buildEllipsePath } from '@/drawing/ellipse';
import {
  buildAnglePath,
  buildRaysPath,
  buildSignalPath,
  buildTrailPath,
} from '@/drawing/orbitPaths';
import type { DiagramMetrics, OrbitScene } from '@/drawing/orbitScene';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TRAIL_WIDTH_PT = 3.4;
const TRAIL_GLOW_WIDTH_PT = 11;

interface ScenePathProps extends PathProps {
  scene: DerivedValue<OrbitScene>;
  /** A worklet. */
  buildPath: (scene: OrbitScene) => string;
}

/** Only `d` is animated: it reaches the native view unchanged, unlike colours and transforms. */
function ScenePath({ scene, buildPath, ...pathProps }: ScenePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: buildPath(scene.get()) }));
  return <AnimatedPath fill="none" {...pathProps} animatedProps={animatedProps} />;
}

interface OrbitTrackProps {
  scene: DerivedValue<OrbitScene>;
  body: 'earth' | 'planet';
  color: string;
}

const OrbitTrack = memo(function OrbitTrack({ scene, body, color }: OrbitTrackProps): ReactElement {
  const buildOutline = (current: OrbitScene): string => {
    'worklet';
    return buildEllipsePath(current[body]);
  };
  const buildGlow = (current: OrbitScene): string => {
    'worklet';
    return buildTrailPath(current[body], TRAIL_GLOW_WIDTH_PT);
  };
  const buildTrail = (current: OrbitScene): string => {
    'worklet';
    return buildTrailPath(current[body], TRAIL_WIDTH_PT);
  };
  return (
    <>
      <ScenePath
        testID={`orbit-path-${body}`}
        scene={scene}
        buildPath={buildOutline}
        fill={color}
        fillOpacity={0.045}
        stroke={color}
        strokeOpacity={0.7}
        strokeWidth={1.1}
      />
      <ScenePath scene={scene} buildPath={buildGlow} fill={color} fillOpacity={0.15} />
      <ScenePath scene={scene} buildPath={buildTrail} fill={color} />
    </>
  );
});

function buildRays({ earth, planet }: OrbitScene): string {
  'worklet';
  return buildRaysPath(earth, planet);
}

function buildSignal({ earth, planet }: OrbitScene): string {
  'worklet';
  return buildSignalPath(earth, planet);
}

function buildArc({ earth, planet, angleRadiusPt }: OrbitScene): string {
  'worklet';
  return buildAnglePath(earth, planet, angleRadiusPt);
}

function buildSector(scene: OrbitScene): string {
  'worklet';
  return `${buildArc(scene)}L0 0Z`;
}

const AngleLines = memo(function AngleLines({ scene }: Pick<Props, 'scene'>): ReactElement {
  return (
    <>
      <ScenePath scene={scene} buildPath={buildSector} fill={SKY.bright} fillOpacity={0.1} />
      <ScenePath scene={scene} buildPath={buildRays} stroke={SKY.label} strokeOpacity={0.45} />
      <ScenePath scene={scene} buildPath={buildArc} stroke={SKY.bright} strokeWidth={1.3} />
      <ScenePath
        scene={scene}
        buildPath={buildSignal}
        stroke={SKY.sunlight}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeDasharray="0.5 5"
      />
    </>
  );
});

interface Props {
  scene: DerivedValue<OrbitScene>;
  metrics: DiagramMetrics;
  planetColor: string;
}

export const OrbitLines = memo(function OrbitLines({
  scene,
  metrics,
  planetColor,
}: Props): ReactElement {
  const { widthPt, heightPt } = metrics;
  return (
    <Svg
      aria-hidden
      width={widthPt}
      height={heightPt}
      viewBox={`${-widthPt / 2} ${-heightPt / 2} ${widthPt} ${heightPt}`}
      style={StyleSheet.absoluteFill}
    >
      <OrbitTrack scene={scene} body="earth" color={PLANET_COLORS.earth} />
      <OrbitTrack scene={scene} body="planet" color={planetColor} />
      <AngleLines scene={scene} />
    </Svg>
  );
});
