// iOS advances a `timerInterval` by itself, in Earth seconds, without evaluating the layout again.
import { HStack, ProgressView, Text, VStack } from '@expo/ui/swift-ui';
import {
  frame,
  labelsHidden,
  layoutPriority,
  multilineTextAlignment,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import { SKY } from '@/constants/colors';
import type { ActiveTimerContent } from '@/format/widget/content';
import { elapsedMs, endsAtMs, type Session } from '@/models/session';
import { fillWidth } from './style';
import { Caption, getFigureModifiers } from './Typography';

const LINE_HEIGHT_RATIO = 1.2;

/** Starts later than the session by its paused time, so that progress excludes the pauses. */
function getTimerInterval(session: Session): { lower: Date; upper: Date } {
  const endMs = endsAtMs(session);
  return { lower: new Date(endMs - session.earthLengthMs), upper: new Date(endMs) };
}

interface CountdownProps {
  content: ActiveTimerContent;
  sizePt: number;
  alignment?: 'leading' | 'trailing';
}

/** The remaining Earth time. It fills the available width, as SwiftUI's timer text always does. */
export function Countdown({
  content,
  sizePt,
  alignment = 'leading',
}: CountdownProps): ReactElement {
  return (
    <HStack modifiers={[fillWidth(alignment)]}>
      {content.state === 'running' ? (
        <Text
          timerInterval={getTimerInterval(content.session)}
          countsDown
          modifiers={[...getFigureModifiers(sizePt, SKY.bright), multilineTextAlignment(alignment)]}
        />
      ) : (
        <Text modifiers={getFigureModifiers(sizePt, SKY.label)}>{content.status.value}</Text>
      )}
    </HStack>
  );
}

interface ProgressProps {
  content: ActiveTimerContent;
  variant: 'linear' | 'circular';
}

export function SessionProgress({ content, variant }: ProgressProps): ReactElement {
  const { session, state, utcMs } = content;
  const modifiers = [progressViewStyle(variant), labelsHidden()];
  if (state === 'paused') {
    const fraction = elapsedMs(session, utcMs) / session.earthLengthMs;
    return <ProgressView value={fraction} modifiers={[...modifiers, tint(SKY.label)]} />;
  }
  return (
    <ProgressView
      timerInterval={getTimerInterval(session)}
      countsDown={false}
      modifiers={[...modifiers, tint(SKY.sunlight)]}
    />
  );
}

interface CountdownBarProps {
  content: ActiveTimerContent;
  sizePt: number;
  /** The lines to the right of the countdown. */
  captions: string[];
  captionSizePt?: number;
}

export function CountdownBar({
  content,
  sizePt,
  captions,
  captionSizePt,
}: CountdownBarProps): ReactElement {
  return (
    <VStack spacing={2}>
      <HStack spacing={4} modifiers={[frame({ height: Math.ceil(sizePt * LINE_HEIGHT_RATIO) })]}>
        <Countdown content={content} sizePt={sizePt} />
        <VStack alignment="trailing" spacing={0} modifiers={[layoutPriority(1)]}>
          {captions.map((caption) => (
            <Caption key={caption} sizePt={captionSizePt}>
              {caption}
            </Caption>
          ))}
        </VStack>
      </HStack>
      <SessionProgress content={content} variant="linear" />
    </VStack>
  );
}

/** "Ends at 14:56" or "Paused". */
export function formatStatus({ state, status }: ActiveTimerContent): string {
  return state === 'running' ? `${status.label} ${status.value}` : 'Paused';
}
