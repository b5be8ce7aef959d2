import type { ReactElement } from 'react';
import { arcPath } from '@/drawing/paths';
import { findModifier, type ViewNode } from './viewNode';

const TRACK_COLOR = '#FFFFFF30';

export function NodeProgress({ node, utcMs }: { node: ViewNode; utcMs: number }): ReactElement {
  const { timerInterval, value = 0 } = node.props;
  const fraction = timerInterval
    ? Math.max(0, utcMs - timerInterval.lower) / (timerInterval.upper - timerInterval.lower)
    : value;
  const color = findModifier(node, 'tint')?.tint?.color;

  if (findModifier(node, 'progressViewStyle')?.style === 'circular') {
    return (
      <svg aria-hidden viewBox="-10 -10 20 20" fill="none" strokeWidth={2} strokeLinecap="round">
        <path d={arcPath(9, 0, 360)} stroke={TRACK_COLOR} />
        <path d={arcPath(9, 0, 360 * fraction)} stroke={color} />
      </svg>
    );
  }
  const background = `linear-gradient(to right, ${color} ${100 * fraction}%, ${TRACK_COLOR} 0)`;
  return <div style={{ width: '100%', height: 4, borderRadius: 2, background }} />;
}
