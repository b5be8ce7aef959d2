import { AccessoryWidgetBackground, HStack, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetFamily } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetContent } from '@/format/widget/content';
import { ClockFigure } from './ClockFigure';
import { DialFace } from './DialFace';
import { PlanetImage } from './PlanetImage';
import { fillWidth, setSquareSize } from './style';
import { Caption, Figure, Title } from './Typography';
import type { ContentViewProps } from './viewProps';

type AccessoryProps = ContentViewProps<WidgetContent>;

function InlineAccessory({ content }: AccessoryProps): ReactElement {
  if (content.state !== 'dial') return <Text>{content.title}</Text>;
  const { digits, period } = content.time;
  return <Text>{[content.title, digits, period].filter(Boolean).join(' ')}</Text>;
}

function CircularAccessory({ content }: AccessoryProps): ReactElement {
  return (
    <ZStack>
      <AccessoryWidgetBackground />
      {content.state === 'dial' ? (
        <DialFace reading={content.reading}>
          <VStack spacing={-2} modifiers={[padding({ horizontal: 10 })]}>
            <Title sizePt={10}>{content.title}</Title>
            <Figure sizePt={17}>{content.time.digits}</Figure>
            {content.time.period && <Title sizePt={9}>{content.time.period}</Title>}
          </VStack>
        </DialFace>
      ) : (
        <VStack modifiers={[multilineTextAlignment('center'), padding({ all: 12 })]}>
          <Title sizePt={13} maxLineCount={2}>
            {content.title}
          </Title>
        </VStack>
      )}
    </ZStack>
  );
}

function RectangularAccessory(props: AccessoryProps): ReactElement {
  const { content } = props;
  if (content.state !== 'dial') {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillWidth('leading')]}>
        <Title>{content.title}</Title>
        <Caption sizePt={13} maxLineCount={2}>
          {content.subtitle}
        </Caption>
      </VStack>
    );
  }
  return (
    <HStack spacing={6}>
      <ZStack modifiers={[setSquareSize(58)]}>
        <DialFace reading={content.reading}>
          <PlanetImage {...props} content={content} sizePt={34} />
        </DialFace>
      </ZStack>
      <VStack alignment="leading" spacing={-2} modifiers={[fillWidth('leading')]}>
        <Title sizePt={13}>{content.title}</Title>
        <ClockFigure time={content.time} sizePt={24} />
        <Caption>{content.updatedLabel}</Caption>
      </VStack>
    </HStack>
  );
}

interface Props extends AccessoryProps {
  family: WidgetFamily;
}

export function LockScreenWidget({ family, ...props }: Props): ReactElement {
  return (
    <ZStack
      modifiers={[containerBackground('transparent', 'widget'), widgetURL(props.content.url)]}
    >
      {family === 'accessoryInline' && <InlineAccessory {...props} />}
      {family === 'accessoryCircular' && <CircularAccessory {...props} />}
      {family === 'accessoryRectangular' && <RectangularAccessory {...props} />}
    </ZStack>
  );
}
