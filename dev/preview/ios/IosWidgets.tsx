import type { WidgetFamily } from 'expo-widgets';
import type { CSSProperties, ReactElement } from 'react';
import { formatWidgetName } from '@/format/widget/names';
import type { SharedValues, WidgetSlot } from '@/models/widget';
import { LAYOUTS } from '@/phone/ios/generated/layouts';
import { evaluateLayout, IMAGE_DIRECTORY_URI } from './browserRuntime';
import { convertToCssImage } from './modifierStyles';
import { findModifier, type ShapeStyleValue, type ViewNode } from './viewNode';
import { ViewTree, type RenderContext } from './ViewTree';

export interface WidgetFrame {
  family: WidgetFamily;
  name: string;
  style: CSSProperties;
}

// Sizes on an iPhone that is 390 points wide.
export const HOME_SCREEN_FRAMES: WidgetFrame[] = [
  { family: 'systemSmall', name: 'small', style: { width: 158, height: 158, borderRadius: 22 } },
  { family: 'systemMedium', name: 'medium', style: { width: 338, height: 158, borderRadius: 22 } },
];

const MONOCHROME = { filter: 'grayscale(1)' };

export const LOCK_SCREEN_FRAMES: WidgetFrame[] = [
  { family: 'accessoryInline', name: 'inline', style: { width: 338, height: 26 } },
  {
    family: 'accessoryCircular',
    name: 'circular',
    style: { width: 72, height: 72, ...MONOCHROME },
  },
  {
    family: 'accessoryRectangular',
    name: 'rectangular',
    style: { width: 160, height: 72, ...MONOCHROME },
  },
];

interface WidgetProps extends RenderContext {
  widget: WidgetSlot;
  frame: WidgetFrame;
  sharedValues: SharedValues;
}

function IosWidget({ widget, frame, sharedValues, ...context }: WidgetProps): ReactElement {
  const node = evaluateLayout<ViewNode>(
    LAYOUTS.widget,
    { ...sharedValues, imageDirectoryUri: IMAGE_DIRECTORY_URI },
    {
      timestamp: context.utcMs,
      widgetFamily: frame.family,
      configuration: { slot: `${widget.kind}_${widget.slot}` },
    },
  );
  const fill = findModifier(node, 'containerBackground')?.style as ShapeStyleValue;
  const style = { ...frame.style, background: convertToCssImage(fill), overflow: 'clip' };
  return (
    <div role="group" aria-label={`${formatWidgetName(widget)}, ${frame.name}`}>
      <ViewTree node={node} style={style} {...context} />
    </div>
  );
}

interface Props extends RenderContext {
  widgets: WidgetSlot[];
  frames: WidgetFrame[];
  sharedValues: SharedValues;
}

export function IosWidgets({ widgets, frames, ...props }: Props): ReactElement[] {
  return frames.flatMap((frame) =>
    widgets.map((widget) => (
      <IosWidget
        key={formatWidgetName(widget) + frame.name}
        widget={widget}
        frame={frame}
        {...props}
      />
    )),
  );
}
