import { Button, HStack, Image } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  buttonStyle,
  contentShape,
  frame,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import { TOUCH_TARGET_PT } from '@/constants/layout';
import type { Session } from '@/models/session';
import type { ButtonCommand } from '../buttonCommand';
import { addOpacity, fillWidth, setSquareSize } from './style';
import { Title } from './Typography';

const CAPSULE_HEIGHT_PT = 36;

const PRIMARY_COLORS = { fill: SKY.sunlight, foreground: SKY.top };
const TRANSLUCENT_COLORS = { fill: addOpacity(SKY.accent, 0.2), foreground: SKY.bright };

const BUTTON_STYLES = {
  start: { label: 'Start', symbol: 'play.fill', isPrimary: true },
  pause: { label: 'Pause', symbol: 'pause.fill', isPrimary: true },
  resume: { label: 'Resume', symbol: 'play.fill', isPrimary: true },
  cancel: { label: 'Cancel', symbol: 'xmark', isPrimary: false },
} as const;

interface StyleProps {
  /** A capsule fills the available width. */
  shape: 'capsule' | 'circle';
  isMonochrome?: boolean;
}

export function SessionButton({
  command,
  shape,
  isMonochrome = false,
}: StyleProps & { command: ButtonCommand }): ReactElement {
  const { label, symbol, isPrimary } = BUTTON_STYLES[command.type];
  // A tinted Home Screen keeps only opacity, so an opaque fill would hide the label.
  const { fill, foreground } = isPrimary && !isMonochrome ? PRIMARY_COLORS : TRANSLUCENT_COLORS;
  const sizeModifiers =
    shape === 'circle'
      ? [setSquareSize(TOUCH_TARGET_PT)]
      : [fillWidth(), frame({ height: CAPSULE_HEIGHT_PT })];
  return (
    <Button
      target={JSON.stringify(command)}
      modifiers={[buttonStyle('plain'), accessibilityLabel(label)]}
    >
      <HStack
        spacing={6}
        modifiers={[
          ...sizeModifiers,
          background(fill, shapes.capsule()),
          frame({ height: TOUCH_TARGET_PT, alignment: 'bottom' }),
          contentShape(shapes.rectangle()),
        ]}
      >
        <Image systemName={symbol} size={shape === 'circle' ? 18 : 14} color={foreground} />
        {command.type === 'start' && <Title color={foreground}>{label}</Title>}
      </HStack>
    </Button>
  );
}

/** Pause or Resume, and Cancel. */
export function SessionControls({
  session,
  ...styleProps
}: StyleProps & { session: Session }): ReactElement {
  const toggleType = session.state === 'running' ? 'pause' : 'resume';
  return (
    <HStack spacing={8}>
      <SessionButton command={{ type: toggleType, id: session.id }} {...styleProps} />
      <SessionButton command={{ type: 'cancel', id: session.id }} {...styleProps} />
    </HStack>
  );
}
