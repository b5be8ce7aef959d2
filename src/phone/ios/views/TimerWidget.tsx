import { HStack, Spacer, VStack } from '@expo/ui/swift-ui';
import { layoutPriority, padding } from '@expo/ui/swift-ui/modifiers';
import type { ReactElement, ReactNode } from 'react';
import { SKY } from '@/constants/colors';
import type { ActiveTimerContent, StartableTimerContent } from '@/format/widget/content';
import { CountdownBar, formatStatus } from './Countdown';
import { MediumLayout } from './MediumLayout';
import { PlanetImage } from './PlanetImage';
import { SessionButton, SessionControls } from './SessionButtons';
import { fillParent } from './style';
import { Caption, Title } from './Typography';
import type { WidgetViewProps } from './viewProps';

const MEDIUM_PLANET_SIZE_PT = 100;

interface LayoutProps extends WidgetViewProps<StartableTimerContent | ActiveTimerContent> {
  children: ReactNode;
}

function TimerLayout({ children, ...props }: LayoutProps): ReactElement {
  if (props.isSmall) {
    return (
      <VStack alignment="leading" spacing={0} modifiers={[fillParent(), padding({ all: 12 })]}>
        {children}
      </VStack>
    );
  }
  return (
    <MediumLayout picture={<PlanetImage {...props} sizePt={MEDIUM_PLANET_SIZE_PT} />}>
      {children}
    </MediumLayout>
  );
}

export function StartableTimerWidget(props: WidgetViewProps<StartableTimerContent>): ReactElement {
  const { content, isSmall, isMonochrome } = props;
  const isFinished = content.state === 'finished';
  const smallTitleSizePt = isFinished ? 13 : 14;
  return (
    <TimerLayout {...props}>
      <HStack alignment="top" spacing={0}>
        <Title
          sizePt={isSmall ? smallTitleSizePt : 17}
          color={isFinished ? SKY.sunlight : SKY.bright}
          maxLineCount={isSmall ? 3 : 2}
        >
          {content.title}
        </Title>
        <Spacer minLength={4} />
        {isSmall && <PlanetImage {...props} sizePt={40} />}
      </HStack>
      <Spacer minLength={0} />
      <VStack alignment="leading" spacing={0} modifiers={[layoutPriority(1)]}>
        <Title sizePt={isSmall ? 12 : 15}>{content.subtitle}</Title>
        <Caption sizePt={isSmall ? 11 : 13}>{content.earthLength}</Caption>
      </VStack>
      <SessionButton
        command={{ type: 'start', plan: content.plan }}
        shape="capsule"
        isMonochrome={isMonochrome}
      />
    </TimerLayout>
  );
}

export function ActiveTimerWidget(props: WidgetViewProps<ActiveTimerContent>): ReactElement {
  const { content, isSmall, isMonochrome } = props;
  return (
    <TimerLayout {...props}>
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={0}>
          <Title sizePt={isSmall ? 13 : 15}>{content.title}</Title>
          <Caption>{content.subtitle}</Caption>
          {!isSmall && <Caption>{formatStatus(content)}</Caption>}
        </VStack>
        <Spacer minLength={2} />
        {isSmall && <PlanetImage {...props} sizePt={24} />}
      </HStack>
      <Spacer minLength={0} />
      <CountdownBar content={content} sizePt={28} captions={['left on', 'Earth']} />
      <SessionControls session={content.session} shape="capsule" isMonochrome={isMonochrome} />
    </TimerLayout>
  );
}
