// Renders a SwiftUI view tree with CSS flexbox and grid. Sizes are approximate.
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import type { ButtonCommand } from '@/phone/ios/buttonCommand';
import {
  convertToCssImage,
  CSS_ALIGNMENTS,
  getBorderRadius,
  getStrokeStyle,
  getWrapperStyle,
} from './modifierStyles';
import { NodeImage } from './NodeImage';
import { NodeProgress } from './NodeProgress';
import { NodeText } from './NodeText';
import {
  findModifier,
  getChildren,
  type Modifier,
  type ShapeStyleValue,
  type ViewNode,
} from './viewNode';

export interface RenderContext {
  utcMs: number;
  onCommand(command: ButtonCommand): void;
}

interface Box {
  content?: ReactNode;
  style?: CSSProperties;
  /** Whether the view takes all the width, or height, that its parent offers. */
  fillsWidth?: boolean;
  fillsHeight?: boolean;
}

const BOX_STYLE: CSSProperties = {
  position: 'relative',
  boxSizing: 'border-box',
  display: 'grid',
  gridArea: '1 / 1',
  gridTemplate: 'minmax(0, 1fr) / minmax(0, 1fr)',
  alignItems: 'center',
  justifyItems: 'center',
  minWidth: 0,
  minHeight: 0,
  maxWidth: '100%',
};

const LARGEST_SQUARE_STYLE: CSSProperties = { width: '100cqmin', height: '100cqmin' };

function renderBox({ content, style, fillsWidth, fillsHeight }: Box, key?: number): ReactElement {
  const size = { width: fillsWidth ? '100%' : 'auto', height: fillsHeight ? '100%' : 'auto' };
  return (
    <div key={key} style={{ ...BOX_STYLE, ...size, ...style }}>
      {content}
    </div>
  );
}

function wrapBoxes(children: Box[], style?: CSSProperties): Box {
  return {
    content: children.map(renderBox),
    style,
    fillsWidth: children.some((child) => child.fillsWidth),
    fillsHeight: children.some((child) => child.fillsHeight),
  };
}

function buildStack(node: ViewNode, direction: 'row' | 'column', context: RenderContext): Box {
  const mainAxis = direction === 'row' ? 'fillsWidth' : 'fillsHeight';
  const children = getChildren(node).map((childNode): Box => {
    if (childNode.type === 'SpacerView') {
      return { [mainAxis]: true, style: { flex: `1 0 ${childNode.props.minLength}px` } };
    }
    const child = buildBox(childNode, context);
    return child[mainAxis]
      ? { ...child, style: { ...child.style, flexGrow: 1, flexBasis: 0 } }
      : child;
  });
  const { alignment = 'center', spacing = 8 } = node.props;
  // CSS `gap` cannot be negative.
  const margin = { [direction === 'row' ? 'marginLeft' : 'marginTop']: spacing };
  return wrapBoxes(
    children.map((child, index) =>
      index ? { ...child, style: { ...child.style, ...margin } } : child,
    ),
    { display: 'flex', flexDirection: direction, alignItems: CSS_ALIGNMENTS[alignment] },
  );
}

function buildButton(node: ViewNode, context: RenderContext): Box {
  const box = wrapBoxes(getChildren(node).map((child) => buildBox(child, context)));
  const content = (
    <button
      aria-label={findModifier(node, 'accessibilityLabel')?.label}
      onClick={() => context.onCommand(JSON.parse(node.props.target!))}
      style={{ width: '100%', padding: 0, border: 0, background: 'none', cursor: 'pointer' }}
    >
      {box.content}
    </button>
  );
  return { ...box, content };
}

function buildShape(shape: string, fill: ShapeStyleValue): Box {
  const style = { background: convertToCssImage(fill), borderRadius: getBorderRadius(shape) };
  return { style, fillsWidth: true, fillsHeight: true };
}

function buildUnmodifiedBox(node: ViewNode, context: RenderContext): Box {
  switch (node.type) {
    case 'HStackView':
      return buildStack(node, 'row', context);
    case 'VStackView':
      return buildStack(node, 'column', context);
    case 'ZStackView':
      return wrapBoxes(getChildren(node).map((child) => buildBox(child, context)));
    case 'Button':
      return buildButton(node, context);
    case 'TextView':
      return { content: <NodeText node={node} utcMs={context.utcMs} /> };
    case 'ProgressView':
      return { content: <NodeProgress node={node} utcMs={context.utcMs} />, fillsWidth: true };
    case 'ImageView': {
      const isResizable = findModifier(node, 'resizable') !== undefined;
      return {
        content: <NodeImage node={node} />,
        fillsWidth: isResizable,
        fillsHeight: isResizable,
      };
    }
    case 'AccessoryWidgetBackgroundView':
      return buildShape('circle', { type: 'color', color: '#FFFFFF22' });
    case 'CapsuleView':
    case 'CircleView':
    case 'EllipseView':
    case 'RectangleView': {
      const fill = findModifier(node, 'foregroundStyle')?.style as ShapeStyleValue;
      return buildShape(node.type.replace('View', '').toLowerCase(), fill);
    }
    default:
      throw new Error(`The preview has no renderer for node type "${node.type}".`);
  }
}

function applyModifier(box: Box, modifier: Modifier): Box {
  const style = getWrapperStyle(modifier);
  if (!style) return box;

  const { $type, width, height, maxWidth, maxHeight } = modifier;
  const stroke = $type === 'strokeBorder' && <div key="stroke" style={getStrokeStyle(modifier)} />;
  const innerBox = $type === 'aspectRatio' ? wrapBoxes([box], LARGEST_SQUARE_STYLE) : box;
  return {
    content: [renderBox(innerBox, 0), stroke],
    style,
    fillsWidth: width === undefined && (maxWidth !== undefined || box.fillsWidth),
    fillsHeight: height === undefined && (maxHeight !== undefined || box.fillsHeight),
  };
}

function buildBox(node: ViewNode, context: RenderContext): Box {
  return (node.props.modifiers ?? []).reduce(applyModifier, buildUnmodifiedBox(node, context));
}

interface Props extends RenderContext {
  node: ViewNode;
  /** The style of the container that iOS provides. */
  style?: CSSProperties;
}

export function ViewTree({ node, style, ...context }: Props): ReactElement {
  return renderBox({ content: renderBox(buildBox(node, context)), style });
}
