import { Circle, Image } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  foregroundStyle,
  resizable,
  scaleEffect,
  shadow,
  widgetAccentedRenderingMode,
  type ModifierConfig,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import { planetName, type PlanetId } from '@/astronomy';
import { PLANET_COLORS } from '@/constants/colors';
import type { Appearance } from '@/models/appearance';
import { getPlanetImageName } from '../planetImageName';
import { addOpacity, setSquareSize } from './style';
import type { ContentViewProps } from './viewProps';

/** The Dynamic Island rejects an image with more pixels than its presentation. */
const SMALL_IMAGE_MAX_PT = 26;
/** Saturn's image includes its rings, which leaves a smaller globe than the other planets have. */
const SATURN_SCALE = 1.25;

interface Props extends ContentViewProps<{ planet: PlanetId; appearance: Appearance }> {
  /** When absent, the image fills its parent, which must be square. */
  sizePt?: number;
  modifiers?: ModifierConfig[];
}

export function PlanetImage({
  content: { planet, appearance },
  imageDirectoryUri,
  sizePt,
  modifiers = [],
}: Props): ReactElement {
  const color = PLANET_COLORS[planet];
  const layoutModifiers = sizePt ? [setSquareSize(sizePt), ...modifiers] : modifiers;
  if (!imageDirectoryUri)
    return <Circle modifiers={[foregroundStyle(color), ...layoutModifiers]} />;

  const imageSize = sizePt && sizePt <= SMALL_IMAGE_MAX_PT ? 'small' : 'large';
  return (
    <Image
      uiImage={imageDirectoryUri + getPlanetImageName(planet, appearance, imageSize)}
      modifiers={[
        resizable(),
        // Without this, a tinted Home Screen draws the image as a solid disc.
        widgetAccentedRenderingMode('desaturated'),
        scaleEffect(planet === 'saturn' ? SATURN_SCALE : 1),
        shadow({ radius: imageSize === 'small' ? 1 : 7, color: addOpacity(color, 0.35) }),
        accessibilityLabel(planetName(planet)),
        ...layoutModifiers,
      ]}
    />
  );
}
