// Maps the view tree that react-native-android-widget sends to Android onto equivalent CSS.
import type { CSSProperties, ReactElement } from 'react';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import type { WidgetContent } from '@/format/widget/content';
import { ICON_FONT_FILE_NAME } from '@/phone/android/WidgetButtons';
import type { WidgetFrame } from '@/phone/android/widgetGeometry';
import { WidgetLayout } from '@/phone/android/WidgetLayout';

type Insets = Record<'top' | 'right' | 'bottom' | 'left', number>;
type Dimension = number | 'match_parent' | 'wrap_content';

export interface ViewProps {
  width?: Dimension;
  height?: Dimension;
  weight?: number;
  margin?: Insets;
  padding?: Insets;
  backgroundColor?: string;
  backgroundGradient?: { from: string; to: string };
  borderRadius?: { topLeft: number };
  overflow?: 'hidden';
  orientation?: 'HORIZONTAL' | 'VERTICAL';
  gravity?: number;
  separator?: { size: number };
  svgString?: string;
  text?: string;
  color?: string;
  fontFamily?: string;
  fontSize?: number;
  textAlign?: 'left' | 'center';
  maxLines?: number;
  accessibilityLabel?: string;
  clickAction?: string;
  clickActionData?: Record<string, unknown>;
}

interface ViewNode {
  type: 'FrameLayoutWidget' | 'LinearLayoutWidget' | 'SvgWidget' | 'TextWidget';
  props: ViewProps;
  children: ViewNode[];
}

type ClickHandler = (props: ViewProps) => void;

/** android.view.Gravity uses three bits per axis, and the vertical ones are shifted by four. */
const GRAVITY_AXIS_MASK = 0b111;
const GRAVITY_VERTICAL_SHIFT = 4;
const GRAVITY_ALIGNMENTS: Record<number, string> = { 0b001: 'center', 0b101: 'flex-end' };

function convertDimension(dimension: Dimension | undefined): CSSProperties['width'] {
  if (dimension === 'match_parent') return '100%';
  return dimension === 'wrap_content' ? undefined : dimension;
}

function convertInsets(insets: Insets | undefined): string | undefined {
  return insets && `${insets.top}px ${insets.right}px ${insets.bottom}px ${insets.left}px`;
}

function getBoxStyle(props: ViewProps): CSSProperties {
  const gradient = props.backgroundGradient;
  return {
    boxSizing: 'border-box',
    // Stacks the children of a FrameLayout, which is a one-cell grid.
    gridArea: '1 / 1',
    flex: `${props.weight ?? 0} 0 auto`,
    width: convertDimension(props.width),
    height: convertDimension(props.height),
    margin: convertInsets(props.margin),
    padding: convertInsets(props.padding),
    background: gradient
      ? `linear-gradient(${gradient.from}, ${gradient.to})`
      : props.backgroundColor,
    borderRadius: props.borderRadius?.topLeft,
    overflow: props.overflow,
    pointerEvents: 'none',
    position: 'relative',
  };
}

function getLinearLayoutStyle({ orientation, gravity = 0, separator }: ViewProps): CSSProperties {
  const [horizontal, vertical] = [gravity, gravity >> GRAVITY_VERTICAL_SHIFT].map(
    (bits) => GRAVITY_ALIGNMENTS[bits & GRAVITY_AXIS_MASK] ?? 'flex-start',
  );
  const isRow = orientation === 'HORIZONTAL';
  return {
    display: 'flex',
    flexDirection: isRow ? 'row' : 'column',
    justifyContent: isRow ? horizontal : vertical,
    alignItems: isRow ? vertical : horizontal,
    gap: separator?.size,
  };
}

function getTextStyle(props: ViewProps): CSSProperties {
  return {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: props.maxLines,
    overflow: 'hidden',
    overflowWrap: 'anywhere',
    whiteSpace: 'pre-wrap',
    color: props.color,
    fontFamily: props.fontFamily === ICON_FONT_FILE_NAME ? 'othernoon-icons' : props.fontFamily,
    fontSize: props.fontSize,
    textAlign: props.textAlign,
  };
}

function NodeView({ node, onClick }: { node: ViewNode; onClick?: ClickHandler }): ReactElement {
  const { type, props, children } = node;
  const boxStyle = getBoxStyle(props);
  if (type === 'SvgWidget') {
    const source = `data:image/svg+xml,${encodeURIComponent(props.svgString ?? '')}`;
    return <img alt="" src={source} style={boxStyle} />;
  }
  if (type === 'TextWidget') {
    return <span style={{ ...boxStyle, ...getTextStyle(props) }}>{props.text}</span>;
  }

  const layoutStyle = type === 'FrameLayoutWidget' ? FRAME_STYLE : getLinearLayoutStyle(props);
  return (
    <div style={{ ...boxStyle, ...layoutStyle }}>
      {props.clickAction && (
        <button
          aria-label={props.accessibilityLabel}
          onClick={() => onClick?.(props)}
          style={CLICK_AREA_STYLE}
        />
      )}
      {children.map((child, index) => (
        <NodeView key={index} node={child} onClick={onClick} />
      ))}
    </div>
  );
}

interface Props {
  content: WidgetContent;
  frame: WidgetFrame;
  onClick?: ClickHandler;
}

export function WidgetTreeView({ content, frame, onClick }: Props): ReactElement {
  // The library's WidgetTree type lists component names, but the tree holds native view names.
  const tree: unknown = buildWidgetTree(<WidgetLayout content={content} frame={frame} />);
  return (
    <div style={{ flex: 'none', width: frame.widthDp, height: frame.heightDp }}>
      <NodeView node={tree as ViewNode} onClick={onClick} />
    </div>
  );
}

const FRAME_STYLE: CSSProperties = { display: 'grid', gridTemplate: '100% / 100%' };

const CLICK_AREA_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  border: 0,
  borderRadius: 'inherit',
  background: 'none',
  cursor: 'pointer',
  pointerEvents: 'auto',
};
