// Approximates SwiftUI modifiers in CSS. As in SwiftUI, each one wraps the view before it.
import type { CSSProperties } from 'react';
import type { Modifier, ShapeStyleValue } from './viewNode';

export const CSS_ALIGNMENTS: Record<string, string> = {
  leading: 'start',
  trailing: 'end',
  top: 'start',
  bottom: 'end',
  center: 'center',
  firstTextBaseline: 'baseline',
};

const PILL_RADIUS_PX = 999;

/** Every linear gradient in the layouts runs from top to bottom. */
export function convertToCssImage(style: ShapeStyleValue): string {
  const { type, color, colors = [color, color], startRadius, endRadius } = style;
  if (type !== 'radialGradient') return `linear-gradient(${colors.join()})`;
  return `radial-gradient(${colors[0]} ${startRadius}px, ${colors[1]} ${endRadius}px)`;
}

export function getBorderRadius(shape: string | undefined): CSSProperties['borderRadius'] {
  if (shape === 'capsule') return PILL_RADIUS_PX;
  return shape === 'circle' || shape === 'ellipse' ? '50%' : 0;
}

export function getStrokeStyle({ content, shape, style }: Modifier): CSSProperties {
  return {
    position: 'absolute',
    inset: 0,
    padding: (style as { lineWidth: number }).lineWidth,
    borderRadius: getBorderRadius(shape),
    background: content && convertToCssImage(content),
    mask: 'linear-gradient(#000 0 0) content-box exclude, linear-gradient(#000 0 0)',
  };
}

function getFrameStyle({
  width,
  height,
  maxHeight,
  alignment = 'center',
}: Modifier): CSSProperties {
  const isVertical = alignment === 'top' || alignment === 'bottom';
  return {
    ...(width !== undefined && { width, minWidth: width, maxWidth: width }),
    ...(height !== undefined && { height, minHeight: height }),
    ...(Number.isFinite(maxHeight) && { maxHeight }),
    [isVertical ? 'alignItems' : 'justifyItems']: CSS_ALIGNMENTS[alignment],
  };
}

function getPaddingStyle(modifier: Modifier): CSSProperties {
  const { all, horizontal = all, vertical = all } = modifier;
  return {
    paddingTop: modifier.top ?? vertical,
    paddingBottom: modifier.bottom ?? vertical,
    paddingLeft: modifier.leading ?? horizontal,
    paddingRight: modifier.trailing ?? horizontal,
  };
}

/** Returns null for a modifier that needs no wrapper element. */
export function getWrapperStyle(modifier: Modifier): CSSProperties | null {
  switch (modifier.$type) {
    case 'frame':
      return getFrameStyle(modifier);
    case 'padding':
      return getPaddingStyle(modifier);
    case 'aspectRatio':
      return { containerType: 'size' };
    case 'background':
      return {
        background: convertToCssImage(modifier.style as ShapeStyleValue),
        borderRadius: getBorderRadius(modifier.shape),
      };
    case 'offset':
      return { translate: `${modifier.x}px ${modifier.y}px` };
    case 'rotationEffect':
      return { rotate: `${modifier.angle}deg` };
    case 'scaleEffect':
      return { scale: String(modifier.x) };
    case 'shadow':
      return { filter: `drop-shadow(0 0 ${modifier.radius}px ${modifier.color})` };
    case 'layoutPriority':
      return { flexShrink: 0 };
    case 'multilineTextAlignment':
      return { textAlign: CSS_ALIGNMENTS[modifier.alignment ?? ''] as CSSProperties['textAlign'] };
    case 'strokeBorder':
      return {};
    default:
      return null;
  }
}
