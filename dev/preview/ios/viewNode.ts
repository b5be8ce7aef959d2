// The subset of @expo/ui's serialized view tree that the layouts produce.

export interface ShapeStyleValue {
  type: 'color' | 'linearGradient' | 'radialGradient';
  color?: string;
  colors?: string[];
  startRadius?: number;
  endRadius?: number;
}

export interface Modifier {
  $type: string;
  alignment?: string;
  all?: number;
  angle?: number;
  bottom?: number;
  color?: string;
  content?: ShapeStyleValue;
  height?: number;
  horizontal?: number;
  label?: string;
  leading?: number;
  limit?: number;
  maxHeight?: number;
  maxWidth?: number;
  radius?: number;
  shape?: string;
  size?: number;
  style?: unknown;
  factor?: number;
  tint?: ShapeStyleValue;
  top?: number;
  trailing?: number;
  vertical?: number;
  weight?: string;
  width?: number;
  x?: number;
  y?: number;
}

export interface ViewNode {
  type: string;
  props: {
    alignment?: string;
    children?: unknown;
    minLength?: number;
    modifiers?: Modifier[];
    spacing?: number;
    systemName?: string;
    target?: string;
    text?: string;
    timerInterval?: { lower: number; upper: number };
    uiImage?: string;
    value?: number;
  };
}

export function getChildren(node: ViewNode): ViewNode[] {
  return [node.props.children].flat(Infinity).filter(Boolean) as ViewNode[];
}

export function findModifier(node: ViewNode, type: string): Modifier | undefined {
  return node.props.modifiers?.find((modifier) => modifier.$type === type);
}
