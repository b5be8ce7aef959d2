import { findModifier, getChildren, type ViewNode } from '../../dev/preview/ios/viewNode';

export function listNodes(root: ViewNode): ViewNode[] {
  return [root, ...getChildren(root).flatMap(listNodes)];
}

/** The value of `propName` on each node that has it. */
export function listProps(root: ViewNode, propName: keyof ViewNode['props']) {
  return listNodes(root).flatMap((node) => node.props[propName] ?? []);
}

export function listTexts(root: ViewNode) {
  return listProps(root, 'text');
}

/** Each button's target by its accessibility label. */
export function getButtonTargets(root: ViewNode) {
  const buttons = listNodes(root).filter((node) => node.type === 'Button');
  return Object.fromEntries(
    buttons.map((node) => [findModifier(node, 'accessibilityLabel').label, node.props.target]),
  );
}

export function listButtonLabels(root: ViewNode) {
  return Object.keys(getButtonTargets(root));
}
