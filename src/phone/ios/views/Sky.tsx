import { Circle, ZStack } from '@expo/ui/swift-ui';
import {
  foregroundStyle,
  offset,
  shadow,
  type ModifierConfig,
  type ShapeStyle,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import { seededRandom } from '@/drawing/random';
import { addOpacity, setSquareSize } from './style';

const STAR_SEED = 1610;
/** One star per grid cell avoids clusters. */
const STAR_CELL_PT = 28;

export const SKY_GRADIENT: ShapeStyle = {
  type: 'linearGradient',
  colors: [SKY.top, SKY.bottom],
  startPoint: { x: 0.5, y: 0 },
  endPoint: { x: 0.5, y: 1 },
};

/** Stars around the centre of the parent. They are positioned by offsets and take no space. */
export function Stars({ widthPt, heightPt }: { widthPt: number; heightPt: number }): ReactElement {
  const getRandom = seededRandom(STAR_SEED);
  const columnCount = Math.round(widthPt / STAR_CELL_PT);
  const rowCount = Math.round(heightPt / STAR_CELL_PT);
  const stars = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = ((index % columnCount) + getRandom() - columnCount / 2) * STAR_CELL_PT;
    const y = (Math.floor(index / columnCount) + getRandom() - rowCount / 2) * STAR_CELL_PT;
    const brightness = getRandom() ** 3;
    const modifiers = [
      foregroundStyle(addOpacity(SKY.label, 0.35 + 0.55 * brightness)),
      setSquareSize(1 + brightness),
      offset({ x, y }),
    ];
    return <Circle key={index} modifiers={modifiers} />;
  });
  return <ZStack>{stars}</ZStack>;
}

interface SunProps {
  sizePt: number;
  modifiers?: ModifierConfig[];
}

export function Sun({ sizePt, modifiers = [] }: SunProps): ReactElement {
  return (
    <Circle
      modifiers={[
        foregroundStyle({
          type: 'radialGradient',
          colors: [SKY.bright, SKY.sunlight],
          center: { x: 0.5, y: 0.5 },
          startRadius: sizePt / 4,
          endRadius: sizePt / 2,
        }),
        setSquareSize(sizePt),
        shadow({ radius: sizePt / 4, color: SKY.sunlight }),
        shadow({ radius: sizePt / 2, color: SKY.sunlight }),
        ...modifiers,
      ]}
    />
  );
}
