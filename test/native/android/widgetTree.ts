export function listNodes(tree) {
  return [tree, ...tree.children.flatMap(listNodes)];
}

export function listTextNodes(tree) {
  return listNodes(tree).filter(
    ({ type, props }) => type === 'TextWidget' && props.fontFamily !== 'icons',
  );
}

export function getTexts(tree) {
  return listTextNodes(tree).map(({ props }) => props.text);
}

export function getClickTargets(tree) {
  return listNodes(tree)
    .map(({ props }) => props)
    .filter((props) => props.clickAction);
}

export function findButton(tree, accessibilityLabel) {
  return getClickTargets(tree).find((props) => props.accessibilityLabel === accessibilityLabel);
}
