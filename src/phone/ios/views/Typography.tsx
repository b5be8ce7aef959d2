// expo-widgets applies a Text's modifiers twice, so layout modifiers belong on an enclosing stack.
import { Text } from '@expo/ui/swift-ui';
import {
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  type ModifierConfig,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import { SKY } from '@/constants/colors';

interface TextProps {
  children: string;
  sizePt?: number;
  color?: string;
  maxLineCount?: number;
}

export function Title({
  children,
  sizePt = 15,
  color = SKY.bright,
  maxLineCount = 1,
}: TextProps): ReactElement {
  const modifiers = [
    font({ size: sizePt, weight: 'bold', design: 'rounded' }),
    foregroundStyle(color),
    lineLimit(maxLineCount),
    minimumScaleFactor(0.75),
  ];
  return <Text modifiers={modifiers}>{children}</Text>;
}

export function Caption({
  children,
  sizePt = 11,
  color = SKY.label,
  maxLineCount = 1,
}: TextProps): ReactElement {
  const modifiers = [
    font({ size: sizePt, weight: 'medium', design: 'rounded' }),
    foregroundStyle(color),
    lineLimit(maxLineCount),
    minimumScaleFactor(0.75),
  ];
  return <Text modifiers={modifiers}>{children}</Text>;
}

/** A figure shrinks further than other text, because a truncated number is a wrong number. */
export function getFigureModifiers(sizePt: number, color: string): ModifierConfig[] {
  return [
    font({ size: sizePt, weight: 'bold', design: 'rounded' }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.4),
  ];
}

export function Figure({ children, sizePt }: { children: string; sizePt: number }): ReactElement {
  return <Text modifiers={getFigureModifiers(sizePt, SKY.bright)}>{children}</Text>;
}
