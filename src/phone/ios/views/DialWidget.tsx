import { padding } from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import type { DialContent } from '@/format/widget/content';
import { ClockFigure } from './ClockFigure';
import { DialFace, HourTicks, MeanTimeHand } from './DialFace';
import { PlanetImage } from './PlanetImage';
import { MediumReadingLayout, SmallReadingLayout } from './ReadingLayout';
import type { WidgetViewProps } from './viewProps';

export function DialWidget(props: WidgetViewProps<DialContent>): ReactElement {
  const { content, isSmall } = props;
  const Layout = isSmall ? SmallReadingLayout : MediumReadingLayout;
  return (
    <Layout
      content={content}
      figure={<ClockFigure time={content.time} sizePt={isSmall ? 26 : 34} />}
      picture={
        <DialFace reading={content.reading}>
          <HourTicks />
          <PlanetImage {...props} modifiers={[padding({ all: isSmall ? 18 : 22 })]} />
          <MeanTimeHand reading={content.reading} />
        </DialFace>
      }
    />
  );
}
