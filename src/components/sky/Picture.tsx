import { createElement, memo, useId, type ElementType, type ReactElement } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  type SvgProps,
} from 'react-native-svg';
import type { Drawing } from '@/drawing/shapes';
import { svgNodes, type SvgNode } from '@/drawing/svg';

const ELEMENTS: Record<SvgNode['tag'], ElementType> = {
  circle: Circle,
  clipPath: ClipPath,
  defs: Defs,
  ellipse: Ellipse,
  g: G,
  linearGradient: LinearGradient,
  path: Path,
  radialGradient: RadialGradient,
  rect: Rect,
  stop: Stop,
};

function toElement({ tag, attributes, children }: SvgNode, key: number): ReactElement {
  return createElement(ELEMENTS[tag], { ...attributes, key }, children?.map(toElement));
}

interface Props extends Pick<SvgProps, 'preserveAspectRatio' | 'style'> {
  /** Keep it stable: a new object redraws every shape. */
  drawing: Drawing;
}

/** A drawing that fills its parent. The parent carries any description. */
export const Picture = memo(function Picture({ drawing, ...svg }: Props): ReactElement {
  const idPrefix = `d${useId().replace(/\W/g, '')}`;
  return (
    <Svg width="100%" height="100%" viewBox={drawing.viewBox.join(' ')} aria-hidden {...svg}>
      {svgNodes(drawing, idPrefix).map(toElement)}
    </Svg>
  );
});
