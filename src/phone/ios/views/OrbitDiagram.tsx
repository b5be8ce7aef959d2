import { Capsule, Ellipse, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  foregroundStyle,
  frame,
  offset,
  rotationEffect,
  strokeBorder,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import type { PlanetId } from '@/astronomy';
import { RAD_PER_DEG } from '@/astronomy/units';
import { PLANET_COLORS, SKY } from '@/constants/colors';
import type { OrbitEllipse, Point } from '@/drawing/ellipse';
import { computeOrbitGeometry } from '@/drawing/orbit';
import type { OrbitContent } from '@/format/widget/content';
import { PlanetImage } from './PlanetImage';
import { Sun } from './Sky';
import { addOpacity, setSquareSize } from './style';
import type { ContentViewProps } from './viewProps';

const SUN_POSITION: Point = { x: 0, y: 0 };

// Sizes as fractions of the diagram's width.
const SUN_FRACTION = 0.085;
const EARTH_FRACTION = 0.11;
const PLANET_FRACTION = 0.15;

function OrbitLine({ orbit, planet }: { orbit: OrbitEllipse; planet: PlanetId }): ReactElement {
  return (
    <Ellipse
      modifiers={[
        foregroundStyle('transparent'),
        strokeBorder({
          content: addOpacity(PLANET_COLORS[planet], 0.8),
          style: { lineWidth: 1 },
          shape: 'ellipse',
        }),
        frame({ width: 2 * orbit.semiMajorAxis, height: 2 * orbit.semiMinorAxis }),
        rotationEffect(orbit.rotationDeg),
        offset(orbit.centre),
      ]}
    />
  );
}

function Segment({ from, to, color }: { from: Point; to: Point; color: string }): ReactElement {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return (
    <Capsule
      modifiers={[
        foregroundStyle(color),
        frame({ width: Math.hypot(deltaX, deltaY), height: 1 }),
        rotationEffect(Math.atan2(deltaY, deltaX) / RAD_PER_DEG),
        offset({ x: from.x + deltaX / 2, y: from.y + deltaY / 2 }),
      ]}
    />
  );
}

interface Props extends ContentViewProps<OrbitContent> {
  sizePt: number;
}

/** Drawn around the centre of the parent. It takes no space, so it never displaces the text. */
export function OrbitDiagram({ content, imageDirectoryUri, sizePt }: Props): ReactElement {
  const radiusPt = (sizePt * (1 - PLANET_FRACTION)) / 2;
  const { earth, planet } = computeOrbitGeometry(content.planet, content.utcMs, radiusPt);
  const rayColor = addOpacity(SKY.label, 0.3);
  return (
    <ZStack modifiers={[setSquareSize(0), accessibilityHidden()]}>
      <OrbitLine orbit={planet} planet={content.planet} />
      {content.planet !== 'earth' && (
        <ZStack>
          <OrbitLine orbit={earth} planet="earth" />
          <Segment from={SUN_POSITION} to={earth.position} color={rayColor} />
          <Segment from={SUN_POSITION} to={planet.position} color={rayColor} />
          <Segment
            from={earth.position}
            to={planet.position}
            color={addOpacity(SKY.sunlight, 0.7)}
          />
          <PlanetImage
            content={{ ...content, planet: 'earth' }}
            imageDirectoryUri={imageDirectoryUri}
            sizePt={sizePt * EARTH_FRACTION}
            modifiers={[offset(earth.position)]}
          />
        </ZStack>
      )}
      <Sun sizePt={sizePt * SUN_FRACTION} />
      <PlanetImage
        content={content}
        imageDirectoryUri={imageDirectoryUri}
        sizePt={sizePt * PLANET_FRACTION}
        modifiers={[offset(planet.position)]}
      />
    </ZStack>
  );
}
