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

// A tinted Home Screen keeps only opacity, so an opaque fill would hide the label.
// Over the sky, the primary fill blends to the brand blue.
const PRIMARY_FILL = addOpacity('#00B4FF', 0.5);
const SECONDARY_FILL = addOpacity(SKY.accent, 0.16);

const BUTTON_STYLES = {
  start: { label: 'Start', symbol: 'play.fill', fill: PRIMARY_FILL },
  pause: { label: 'Pause', symbol: 'pause.fill', fill: PRIMARY_FILL },
  resume: { label: 'Resume', symbol: 'play.fill', fill: PRIMARY_FILL },
  cancel: { label: 'Cancel', symbol: 'xmark', fill: SECONDARY_FILL },
} as const;

/** A capsule fills the available width. */
type ButtonShape = 'capsule' | 'circle';

interface Props {
  command: ButtonCommand;
  shape: ButtonShape;
}

export function SessionButton({ command, shape }: Props): ReactElement {
  const { label, symbol, fill } = BUTTON_STYLES[command.type];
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
        <Image systemName={symbol} size={shape === 'circle' ? 18 : 14} color={SKY.bright} />
        {command.type === 'start' && <Title>{label}</Title>}
      </HStack>
    </Button>
  );
}

/** Pause or Resume, and Cancel. */
export function SessionControls({
  session,
  shape,
}: {
  session: Session;
  shape: ButtonShape;
}): ReactElement {
  const toggleType = session.state === 'running' ? 'pause' : 'resume';
  return (
    <HStack spacing={8}>
      <SessionButton command={{ type: toggleType, id: session.id }} shape={shape} />
      <SessionButton command={{ type: 'cancel', id: session.id }} shape={shape} />
    </HStack>
  );
}
