import { frame, type ModifierConfig } from '@expo/ui/swift-ui/modifiers';

type Alignment = Parameters<typeof frame>[0]['alignment'];

/** Appends `opacity` (0 to 1) to a "#RRGGBB" colour. */
export function addOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function fillWidth(alignment?: Alignment): ModifierConfig {
  return frame({ maxWidth: Infinity, alignment });
}

export function fillParent(alignment?: Alignment): ModifierConfig {
  return frame({ maxWidth: Infinity, maxHeight: Infinity, alignment });
}

export function setSquareSize(sizePt: number): ModifierConfig {
  return frame({ width: sizePt, height: sizePt });
}
