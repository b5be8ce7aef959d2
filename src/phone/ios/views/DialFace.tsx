import { Capsule, Circle, Image, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  aspectRatio,
  foregroundStyle,
  frame,
  padding,
  rotationEffect,
  strokeBorder,
  type ModifierConfig,
  type ShapeStyle,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement, ReactNode } from 'react';
import type { SolarReading } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { dialAngleDeg, TWILIGHT } from '@/drawing/dial';
import { Sun } from './Sky';
import { addOpacity, fillParent } from './style';

const SUN_SIZE_PT = 8;
const RING_WIDTH_PT = 2;

const DAY_TO_NIGHT_GRADIENT: ShapeStyle = {
  type: 'linearGradient',
  colors: [SKY.sunlight, SKY.sunlight, SKY.sunlight, TWILIGHT, SKY.track, SKY.track, SKY.track],
  startPoint: { x: 0.5, y: 0 },
  endPoint: { x: 0.5, y: 1 },
};

/** Positions a view at `stretchedHours`, `insetPt` inside the edge of a dial of any size. */
function positionOnDial(stretchedHours: number, insetPt: number): ModifierConfig[] {
  return [
    padding({ top: insetPt }),
    fillParent('top'),
    rotationEffect(dialAngleDeg(stretchedHours)),
  ];
}

export function HourTicks(): ReactElement {
  const ticks = Array.from({ length: 24 }, (_, hour) => {
    const isMajor = hour % 6 === 0;
    const modifiers = [
      foregroundStyle(addOpacity(SKY.label, isMajor ? 1 : 0.5)),
      frame(isMajor ? { width: 1.5, height: 4 } : { width: 1, height: 2 }),
      ...positionOnDial(hour, SUN_SIZE_PT),
    ];
    return <Capsule key={hour} modifiers={modifiers} />;
  });
  return <ZStack>{ticks}</ZStack>;
}

export function MeanTimeHand({ reading }: { reading: SolarReading }): ReactElement {
  return (
    <Image
      systemName="location.north.fill"
      size={8}
      color={SKY.bright}
      modifiers={[accessibilityHidden(), ...positionOnDial(reading.meanHours, SUN_SIZE_PT - 1)]}
    />
  );
}

interface Props {
  reading: SolarReading;
  children: ReactNode;
}

/** The Clock's ring with a gold marker at true solar time, in the largest square that fits. */
export function DialFace({ reading, children }: Props): ReactElement {
  return (
    <ZStack modifiers={[aspectRatio({ ratio: 1, contentMode: 'fit' })]}>
      <Circle
        modifiers={[
          foregroundStyle('transparent'),
          strokeBorder({
            content: DAY_TO_NIGHT_GRADIENT,
            style: { lineWidth: RING_WIDTH_PT },
            shape: 'circle',
          }),
          padding({ all: (SUN_SIZE_PT - RING_WIDTH_PT) / 2 }),
        ]}
      />
      {children}
      <Sun sizePt={SUN_SIZE_PT} modifiers={positionOnDial(reading.trueHours, 0)} />
    </ZStack>
  );
}
