import { HStack, Image, VStack } from '@expo/ui/swift-ui';
import { accessibilityLabel, padding } from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import { finishTitle, formatBothLengths } from '@/format/session';
import type { ActivityProps } from '../activityContent';
import { ActivityBanner } from './ActivityBanner';
import { PlanetImage } from './PlanetImage';
import { fillWidth } from './style';
import { Caption, Title } from './Typography';

function Checkmark({ sizePt, label }: { sizePt: number; label: string }): ReactElement {
  return (
    <Image
      systemName="checkmark.circle.fill"
      size={sizePt}
      color={SKY.sunlight}
      modifiers={[accessibilityLabel(label)]}
    />
  );
}

export function renderFinishedActivity(props: ActivityProps): LiveActivityLayout {
  const { session } = props.content;
  const title = finishTitle(session.planet);
  const summary = (
    <VStack alignment="leading" spacing={0} modifiers={[fillWidth('leading')]}>
      <Title sizePt={17}>{title}</Title>
      {session.label && <Caption sizePt={13}>{session.label}</Caption>}
      <Caption sizePt={13}>{formatBothLengths(session)}</Caption>
    </VStack>
  );

  return {
    banner: (
      <ActivityBanner paddingPt={16}>
        <HStack spacing={12}>
          <PlanetImage {...props} sizePt={52} />
          {summary}
          <Checkmark sizePt={26} label="Complete" />
        </HStack>
      </ActivityBanner>
    ),
    bannerSmall: (
      <ActivityBanner paddingPt={8}>
        <HStack spacing={8}>
          <PlanetImage {...props} sizePt={26} />
          <Title maxLineCount={2}>{title}</Title>
        </HStack>
      </ActivityBanner>
    ),
    compactLeading: <PlanetImage {...props} sizePt={22} />,
    compactTrailing: <Checkmark sizePt={20} label={title} />,
    minimal: <Checkmark sizePt={20} label={title} />,
    expandedLeading: <PlanetImage {...props} sizePt={44} modifiers={[padding({ leading: 6 })]} />,
    expandedTrailing: <Checkmark sizePt={38} label="Complete" />,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{summary}</VStack>,
  };
}
