import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';
import { arcPath } from '@/drawing/paths';
import { PLANET_ASSETS } from '@/phone/ios/generated/planetAssets';
import { IMAGE_DIRECTORY_URI } from './browserRuntime';
import { findModifier, type ShapeStyleValue, type ViewNode } from './viewNode';

/** Substitutes for SF Symbols, which only Apple's platforms have. Centred on a 20-unit square. */
const SYMBOL_PATHS: Record<string, { fill?: string; stroke?: string }> = {
  'play.fill': { fill: 'M-6 -8L8 0L-6 8z' },
  'pause.fill': { fill: 'M-6 -8h4.5v16h-4.5zM1.5 -8h4.5v16h-4.5z' },
  xmark: { stroke: 'M-6 -6L6 6M6 -6L-6 6' },
  'location.north.fill': { fill: 'M0 -10L8 10L0 5L-8 10z' },
  'checkmark.circle.fill': {
    fill: `${arcPath(10, 0, 360)}M-5.5 1l4 4.5l7 -9l-1.6 -1.3l-5.5 7l-2.4 -2.6z`,
  },
  'sun.max.fill': {
    fill: arcPath(4.5, 0, 360),
    stroke: 'M0 -9v2M0 9v-2M-9 0h2M9 0h-2M5 5l1.4 1.4M-5 5l-1.4 1.4M5 -5l1.4 -1.4M-5 -5l-1.4 -1.4',
  },
  'smallcircle.filled.circle': { fill: arcPath(3, 0, 360), stroke: arcPath(9, 0, 360) },
  timer: { stroke: `${arcPath(9, 0, 320)}M0 -9v3M0 0l-4 -4` },
};

export function NodeImage({ node }: { node: ViewNode }): ReactElement {
  const { uiImage, systemName = '' } = node.props;
  if (uiImage) {
    const assetModule = PLANET_ASSETS[uiImage.replace(IMAGE_DIRECTORY_URI, '')]!;
    return <img alt="" src={Asset.fromModule(assetModule).uri} width="100%" height="100%" />;
  }

  const sizePx = findModifier(node, 'font')?.size;
  const { color } = findModifier(node, 'foregroundStyle')?.style as ShapeStyleValue;
  const { fill, stroke } = SYMBOL_PATHS[systemName] ?? {};
  return (
    <svg
      aria-hidden
      viewBox="-10 -10 20 20"
      width={sizePx}
      height={sizePx}
      style={{ flex: 'none' }}
    >
      <path d={fill} fill={color} fillRule="evenodd" />
      <path d={stroke} fill="none" stroke={color} strokeWidth={1.8} strokeLinecap="round" />
    </svg>
  );
}
