import type { ReactElement } from 'react';
import { planetName } from '@/astronomy';
import { PLANET_COLORS } from '@/constants/colors';
import { HOUR_MODE_NAMES } from '@/format/clock';
import { formatLongitude } from '@/format/longitude';
import { sessionSummary } from '@/format/session';
import { formatWidgetName } from '@/format/widget/names';
import type { ResolvedWidget } from '@/models/widget';
import { MutedText } from '../controls/MutedText';
import { FigureCard } from '../lists/FigureCard';
import { Planet } from '../sky/Planet';

export function describeWidget({
  kind,
  planet,
  hourMode,
  longitudeEastDeg,
  plan,
}: ResolvedWidget): string {
  switch (kind) {
    case 'dial':
      return `${planetName(planet)} at ${formatLongitude(longitudeEastDeg)} · ${HOUR_MODE_NAMES[hourMode]}`;
    case 'orbit':
      return planet === 'earth' ? 'Earth around the Sun' : `${planetName(planet)} and Earth`;
    case 'timer':
      return plan ? sessionSummary(plan) : 'Choose a preset';
  }
}

interface Props {
  widget: ResolvedWidget;
  onPress: () => void;
}

export function WidgetCard({ widget, onPress }: Props): ReactElement {
  return (
    <FigureCard
      lead={<Planet planet={widget.planet} sizePt={38} />}
      title={formatWidgetName(widget)}
      stripeColor={PLANET_COLORS[widget.planet]}
      hint="Edits this widget"
      onPress={onPress}
    >
      <MutedText variant="bodySmall">{describeWidget(widget)}</MutedText>
    </FigureCard>
  );
}
