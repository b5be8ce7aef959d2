import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import { MS_PER_SEC } from '@/astronomy/units';
import { FONT } from '@/constants/layout';
import { formatDuration } from '@/format/duration';
import { findModifier, type ShapeStyleValue, type ViewNode } from './viewNode';

const FONT_SIZE_STEP_PX = 0.5;

function isTruncated(element: HTMLElement, fontSizePx: number): boolean {
  const hasHiddenLine = element.scrollHeight - element.clientHeight > fontSizePx / 2;
  // `scrollWidth` is rounded, and an overflow of less than a pixel already adds an ellipsis.
  const textRange = document.createRange();
  textRange.selectNodeContents(element);
  return (
    hasHiddenLine || textRange.getBoundingClientRect().width > element.getBoundingClientRect().width
  );
}

export function NodeText({ node, utcMs }: { node: ViewNode; utcMs: number }): ReactElement {
  const { timerInterval } = node.props;
  const text = timerInterval
    ? formatDuration(Math.max(0, timerInterval.upper - utcMs) / MS_PER_SEC)
    : node.props.text;
  const { size = 17, weight = 'bold' } = findModifier(node, 'font') ?? {};
  const minSize = size * (findModifier(node, 'minimumScaleFactor')?.factor ?? 1);
  const lineCount = findModifier(node, 'lineLimit')?.limit ?? 1;

  const elementRef = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const element = elementRef.current!;
    for (let fontSizePx = size; fontSizePx >= minSize; fontSizePx -= FONT_SIZE_STEP_PX) {
      element.style.fontSize = `${fontSizePx}px`;
      if (!isTruncated(element, fontSizePx)) return;
    }
  }, [text, size, minSize]);

  const lineStyle: CSSProperties =
    lineCount === 1
      ? { whiteSpace: 'nowrap', textOverflow: 'ellipsis' }
      : { display: '-webkit-box', WebkitBoxOrient: 'vertical', WebkitLineClamp: lineCount };
  const style: CSSProperties = {
    ...lineStyle,
    maxWidth: '100%',
    overflow: 'hidden',
    overflowWrap: 'anywhere',
    lineHeight: 1.2,
    fontFamily: weight === 'bold' ? FONT.bold : FONT.regular,
    color: (findModifier(node, 'foregroundStyle')?.style as ShapeStyleValue | undefined)?.color,
  };
  return (
    <span ref={elementRef} style={style}>
      {text}
    </span>
  );
}
