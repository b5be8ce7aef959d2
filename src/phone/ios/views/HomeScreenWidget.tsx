import { ZStack } from '@expo/ui/swift-ui';
import { containerBackground, environment, widgetURL } from '@expo/ui/swift-ui/modifiers';
import type { ReactElement } from 'react';
import type { WidgetContent } from '@/format/widget/content';
import type { WidgetKind } from '@/models/widget';
import { DialWidget } from './DialWidget';
import { MessageWidget } from './MessageWidget';
import { OrbitWidget } from './OrbitWidget';
import { SKY_GRADIENT } from './Sky';
import { fillParent } from './style';
import { ActiveTimerWidget, StartableTimerWidget } from './TimerWidget';
import type { WidgetViewProps } from './viewProps';

interface Props extends WidgetViewProps<WidgetContent> {
  kind: WidgetKind;
}

function WidgetBody({ content, ...props }: Props): ReactElement {
  switch (content.state) {
    case 'unconfigured':
    case 'choosePreset':
      return <MessageWidget {...props} content={content} />;
    case 'dial':
      return <DialWidget {...props} content={content} />;
    case 'orbit':
      return <OrbitWidget {...props} content={content} />;
    case 'idle':
    case 'finished':
      return <StartableTimerWidget {...props} content={content} />;
    case 'running':
    case 'paused':
      return <ActiveTimerWidget {...props} content={content} />;
  }
}

export function HomeScreenWidget(props: Props): ReactElement {
  return (
    <ZStack
      modifiers={[
        fillParent(),
        // The sky is dark in both themes, and the system colours the progress bar's track.
        environment('colorScheme', 'dark'),
        containerBackground(SKY_GRADIENT, 'widget'),
        widgetURL(props.content.url),
      ]}
    >
      <WidgetBody {...props} />
    </ZStack>
  );
}
