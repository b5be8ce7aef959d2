// The arrangement that dial and orbit widgets share: a picture and the figures that describe it.
import { HStack, Rectangle, Spacer, VStack, ZStack } from '@expo/ui/swift-ui';
import { foregroundStyle, frame, layoutPriority, padding } from '@expo/ui/swift-ui/modifiers';
import type { ReactElement, ReactNode } from 'react';
import { SKY } from '@/constants/colors';
import type { DialContent, OrbitContent } from '@/format/widget/content';
import { MediumLayout } from './MediumLayout';
import { Stars } from './Sky';
import { addOpacity, fillParent } from './style';
import { Caption, Title } from './Typography';

interface Props {
  content: DialContent | OrbitContent;
  picture: ReactNode;
  figure: ReactNode;
}

export function SmallReadingLayout({ content, picture, figure }: Props): ReactElement {
  return (
    <VStack spacing={0} modifiers={[padding({ horizontal: 8, top: 8, bottom: 10 })]}>
      <ZStack modifiers={[fillParent()]}>
        <Stars widthPt={160} heightPt={96} />
        {picture}
      </ZStack>
      <VStack spacing={-2} modifiers={[layoutPriority(1)]}>
        {figure}
        <HStack spacing={5}>
          <Title sizePt={11} color={SKY.sunlight}>
            {content.title}
          </Title>
          <Caption>{content.updatedLabel}</Caption>
        </HStack>
      </VStack>
    </VStack>
  );
}

export function MediumReadingLayout({ content, picture, figure }: Props): ReactElement {
  return (
    <MediumLayout picture={picture}>
      <HStack alignment="firstTextBaseline" spacing={0}>
        <Title color={SKY.sunlight}>{content.title}</Title>
        <Spacer minLength={4} />
        <Caption>{content.updatedLabel}</Caption>
      </HStack>
      <VStack alignment="leading" spacing={-3} modifiers={[layoutPriority(1)]}>
        {figure}
        <Caption sizePt={12}>{content.subtitle}</Caption>
      </VStack>
      {content.details.length > 0 && (
        <Rectangle
          modifiers={[
            foregroundStyle(addOpacity(SKY.label, 0.2)),
            frame({ height: 1 }),
            frame({ maxHeight: 18 }),
          ]}
        />
      )}
      {content.details.map(({ label, value }) => (
        <HStack key={label} spacing={0} modifiers={[frame({ height: 14 })]}>
          <Caption>{label}</Caption>
          <Spacer minLength={4} />
          <Title sizePt={11}>{value}</Title>
        </HStack>
      ))}
    </MediumLayout>
  );
}
