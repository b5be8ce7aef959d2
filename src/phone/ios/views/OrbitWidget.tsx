import { VStack, ZStack } from '@expo/ui/swift-ui';
import type { ReactElement } from 'react';
import type { OrbitContent } from '@/format/widget/content';
import { MEDIUM_PICTURE_SIZE_PT } from './MediumLayout';
import { OrbitDiagram } from './OrbitDiagram';
import { MediumReadingLayout, SmallReadingLayout } from './ReadingLayout';
import { setSquareSize } from './style';
import { Caption, Figure } from './Typography';
import type { WidgetViewProps } from './viewProps';

const SMALL_PICTURE_SIZE_PT = 98;
const SCALE_LABEL_HEIGHT_PT = 13;

export function OrbitWidget(props: WidgetViewProps<OrbitContent>): ReactElement {
  const { content, isSmall } = props;
  const Layout = isSmall ? SmallReadingLayout : MediumReadingLayout;
  const pictureSizePt = isSmall ? SMALL_PICTURE_SIZE_PT : MEDIUM_PICTURE_SIZE_PT;
  const diagramSizePt = pictureSizePt - (content.scaleLabel ? SCALE_LABEL_HEIGHT_PT : 0);
  const diagram = <OrbitDiagram {...props} sizePt={diagramSizePt} />;
  const picture = content.scaleLabel ? (
    <VStack spacing={0}>
      <ZStack modifiers={[setSquareSize(diagramSizePt)]}>{diagram}</ZStack>
      <Caption sizePt={10}>{content.scaleLabel}</Caption>
    </VStack>
  ) : (
    diagram
  );
  return (
    <Layout
      content={content}
      figure={<Figure sizePt={isSmall ? 20 : 30}>{content.distance}</Figure>}
      picture={picture}
    />
  );
}
