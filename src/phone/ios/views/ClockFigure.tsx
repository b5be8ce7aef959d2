import { HStack } from '@expo/ui/swift-ui';
import type { ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import type { ClockText } from '@/format/clock';
import { Figure, Title } from './Typography';

export function ClockFigure({ time, sizePt }: { time: ClockText; sizePt: number }): ReactElement {
  return (
    <HStack alignment="firstTextBaseline" spacing={3}>
      <Figure sizePt={sizePt}>{time.digits}</Figure>
      {time.period && (
        <Title sizePt={sizePt / 2} color={SKY.label}>
          {time.period}
        </Title>
      )}
    </HStack>
  );
}
