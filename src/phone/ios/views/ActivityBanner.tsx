import { VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  background,
  environment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement, ReactNode } from 'react';
import { SKY } from '@/constants/colors';
import { SKY_GRADIENT } from './Sky';
import { fillWidth } from './style';

interface Props {
  paddingPt: number;
  children: ReactNode;
}

export function ActivityBanner({ paddingPt, children }: Props): ReactElement {
  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        fillWidth('leading'),
        padding({ all: paddingPt }),
        background(SKY_GRADIENT),
        environment('colorScheme', 'dark'),
        activityBackgroundTint(SKY.top),
      ]}
    >
      {children}
    </VStack>
  );
}
