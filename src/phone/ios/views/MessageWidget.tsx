import { Image, Spacer, VStack, ZStack } from '@expo/ui/swift-ui';
import { accessibilityHidden, background, padding, shapes } from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import type { MessageContent } from '@/format/widget/content';
import type { WidgetKind } from '@/models/widget';
import { MediumLayout } from './MediumLayout';
import { addOpacity, fillParent, setSquareSize } from './style';
import { Caption, Title } from './Typography';
import type { WidgetViewProps } from './viewProps';

const KIND_SYMBOLS = {
  dial: 'sun.max.fill',
  orbit: 'smallcircle.filled.circle',
  timer: 'timer',
} as const;

function KindIcon({ kind, sizePt }: { kind: WidgetKind; sizePt: number }): ReactElement {
  return (
    <ZStack
      modifiers={[
        setSquareSize(sizePt),
        background(addOpacity(SKY.track, 0.4), shapes.circle()),
        accessibilityHidden(),
      ]}
    >
      <Image systemName={KIND_SYMBOLS[kind]} size={sizePt / 2} color={SKY.sunlight} />
    </ZStack>
  );
}

interface Props extends WidgetViewProps<MessageContent> {
  kind: WidgetKind;
}

export function MessageWidget({ content, isSmall, kind }: Props): ReactElement {
  const message = (
    <VStack alignment="leading" spacing={2}>
      <Title sizePt={isSmall ? 15 : 19}>{content.title}</Title>
      <Caption sizePt={isSmall ? 12 : 13} maxLineCount={3}>
        {content.subtitle}
      </Caption>
    </VStack>
  );
  if (!isSmall) {
    return <MediumLayout picture={<KindIcon kind={kind} sizePt={80} />}>{message}</MediumLayout>;
  }
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[fillParent('leading'), padding({ all: 14 })]}
    >
      <KindIcon kind={kind} sizePt={44} />
      <Spacer minLength={0} />
      {message}
    </VStack>
  );
}
