import type { Drawing, Gradient, Shape } from './shapes';

export interface SvgNode {
  tag: Shape['kind'] | Gradient['kind'] | 'defs' | 'clipPath' | 'stop';
  attributes: Record<string, string | number | undefined>;
  children?: SvgNode[];
}

/** A drawing's SVG elements. Ids start with `idPrefix`, as a page shares them between drawings. */
export function svgNodes(drawing: Drawing, idPrefix: string): SvgNode[] {
  const definitions = new Map<Gradient | string, SvgNode>();

  function reference(source: Gradient | string, node: SvgNode): string {
    const id = definitions.get(source)?.attributes.id ?? `${idPrefix}-${definitions.size}`;
    definitions.set(source, { ...node, attributes: { ...node.attributes, id } });
    return `url(#${id})`;
  }

  function paint(source: string | Gradient | undefined): string | undefined {
    if (typeof source !== 'object') return source;
    const { kind, stops, ...geometry } = source;
    return reference(source, {
      tag: kind,
      attributes: { ...geometry, gradientUnits: 'userSpaceOnUse' },
      children: stops.map(([offset, stopColor, stopOpacity = 1]) => ({
        tag: 'stop',
        attributes: { offset, stopColor, stopOpacity },
      })),
    });
  }

  function clipTo(d: string): string {
    return reference(d, {
      tag: 'clipPath',
      attributes: {},
      children: [{ tag: 'path', attributes: { d, clipRule: 'evenodd' } }],
    });
  }

  function toNode(shape: Shape): SvgNode {
    if (shape.kind === 'g') {
      const attributes = { transform: shape.transform, clipPath: shape.clip && clipTo(shape.clip) };
      return { tag: 'g', attributes, children: shape.shapes.map(toNode) };
    }
    const { kind, fill = 'none', stroke, ...rest } = shape;
    return { tag: kind, attributes: { ...rest, fill: paint(fill), stroke: paint(stroke) } };
  }

  const nodes = drawing.shapes.map(toNode);
  if (definitions.size === 0) return nodes;
  return [{ tag: 'defs', attributes: {}, children: [...definitions.values()] }, ...nodes];
}

function markup({ tag, attributes, children = [] }: SvgNode): string {
  const pairs = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const svgName = name === 'gradientUnits' ? name : name.replace(/[A-Z]/g, '-$&').toLowerCase();
      return ` ${svgName}="${value}"`;
    });
  return `<${tag}${pairs.join('')}>${children.map(markup).join('')}</${tag}>`;
}

/** Drawings hold no text, so nothing that a user typed can reach this markup. */
export function svgMarkup(drawing: Drawing): string {
  const content = svgNodes(drawing, 'd').map(markup).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${drawing.viewBox.join(' ')}">${content}</svg>`;
}
