import type { ReactElement } from 'react';
import { getDefaultOrbitScale, type OrbitScale } from '@/drawing/orbit';
import type { OrbitContent } from '@/format/widgetContent';
import { MEDIUM_PICTURE_SIZE_PT } from './MediumLayout';
import { OrbitDiagram } from './OrbitDiagram';
import { MediumReadingLayout, SmallReadingLayout } from './ReadingLayout';
import { Figure } from './Typography';
import type { WidgetViewProps } from './viewProps';

const SMALL_DIAGRAM_SIZE_PT = 98;
const SCALE_NAMES: Record<OrbitScale, string> = { true: 'True', compressed: 'Compressed' };

export function OrbitWidget(props: WidgetViewProps<OrbitContent>): ReactElement {
  const { content, isSmall } = props;
  const Layout = isSmall ? SmallReadingLayout : MediumReadingLayout;
  const diagramSizePt = isSmall ? SMALL_DIAGRAM_SIZE_PT : MEDIUM_PICTURE_SIZE_PT;
  const scaleDetail = { label: 'Scale', value: SCALE_NAMES[getDefaultOrbitScale(content.planet)] };
  const details = content.planet === 'earth' ? content.details : [...content.details, scaleDetail];
  return (
    <Layout
      content={{ ...content, details }}
      figure={<Figure sizePt={isSmall ? 20 : 30}>{content.distance}</Figure>}
      picture={<OrbitDiagram {...props} sizePt={diagramSizePt} />}
    />
  );
}
