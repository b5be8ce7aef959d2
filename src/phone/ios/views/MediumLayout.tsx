import { HStack, VStack, ZStack } from '@expo/ui/swift-ui';
import { frame, padding } from '@expo/ui/swift-ui/modifiers';
import type { ReactElement, ReactNode } from 'react';
import { Stars } from './Sky';
import { fillParent } from './style';

export const MEDIUM_PICTURE_SIZE_PT = 126;

interface Props {
  picture: ReactNode;
  children: ReactNode;
}

/** A picture among stars, with a column of `children` to its right. */
export function MediumLayout({ picture, children }: Props): ReactElement {
  return (
    <HStack spacing={12} modifiers={[padding({ leading: 12, trailing: 16 })]}>
      <ZStack modifiers={[frame({ width: MEDIUM_PICTURE_SIZE_PT })]}>
        <Stars widthPt={140} heightPt={160} />
        {picture}
      </ZStack>
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[fillParent('leading'), padding({ vertical: 12 })]}
      >
        {children}
      </VStack>
    </HStack>
  );
}
