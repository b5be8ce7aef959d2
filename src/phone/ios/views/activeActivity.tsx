import { HStack, Spacer, VStack, ZStack } from '@expo/ui/swift-ui';
import { frame, layoutPriority, padding } from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import { MS_PER_HOUR } from '@/astronomy/units';
import type { ActivityProps } from '../activityContent';
import { ActivityBanner } from './ActivityBanner';
import { Countdown, CountdownBar, formatStatus, SessionProgress } from './Countdown';
import { PlanetImage } from './PlanetImage';
import { SessionControls } from './SessionButtons';
import { fillWidth, setSquareSize } from './style';
import { Caption, Title } from './Typography';

export function renderActiveActivity(props: ActivityProps): LiveActivityLayout {
  const { content } = props;
  const { session } = content;
  const captions = ['Left on Earth', formatStatus(content)];
  const compactWidthPt = session.earthLengthMs < MS_PER_HOUR ? 44 : 56;

  return {
    banner: (
      <ActivityBanner paddingPt={16}>
        <HStack spacing={12}>
          <PlanetImage {...props} sizePt={44} />
          <VStack alignment="leading" spacing={0} modifiers={[fillWidth('leading')]}>
            <Title sizePt={17}>{content.title}</Title>
            <Caption sizePt={13}>{content.subtitle}</Caption>
          </VStack>
          <SessionControls session={session} shape="circle" />
        </HStack>
        <CountdownBar content={content} sizePt={40} captions={captions} captionSizePt={13} />
      </ActivityBanner>
    ),
    bannerSmall: (
      <ActivityBanner paddingPt={8}>
        <HStack spacing={6}>
          <PlanetImage {...props} sizePt={18} />
          <Title sizePt={13}>{content.subtitle}</Title>
        </HStack>
        <CountdownBar content={content} sizePt={22} captions={['on Earth']} />
      </ActivityBanner>
    ),
    compactLeading: <PlanetImage {...props} sizePt={22} />,
    compactTrailing: (
      // Timer text takes all the width that it is offered, which would widen the Dynamic Island.
      <HStack modifiers={[frame({ width: compactWidthPt })]}>
        <Countdown content={content} sizePt={14} alignment="trailing" />
      </HStack>
    ),
    minimal: (
      <ZStack modifiers={[setSquareSize(26)]}>
        <SessionProgress content={content} variant="circular" />
        <PlanetImage {...props} sizePt={16} />
      </ZStack>
    ),
    expandedLeading: <PlanetImage {...props} sizePt={44} modifiers={[padding({ leading: 6 })]} />,
    expandedTrailing: <SessionControls session={session} shape="circle" />,
    expandedBottom: (
      <VStack spacing={0} modifiers={[padding({ horizontal: 8, bottom: 4 })]}>
        <HStack alignment="firstTextBaseline" spacing={0}>
          <Title>{content.title}</Title>
          <Spacer minLength={8} />
          <HStack modifiers={[layoutPriority(1)]}>
            <Caption sizePt={13}>{content.subtitle}</Caption>
          </HStack>
        </HStack>
        <CountdownBar content={content} sizePt={32} captions={captions} />
      </VStack>
    ),
  };
}
