import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
} from 'react-native-android-widget';
import type { WidgetContent } from '@/format/widget/content';
import { getWidgetContent } from '@/format/widget/getWidgetContent';
import { WIDGET_KIND_NAMES } from '@/format/widget/names';
import { WIDGET_KINDS, type WidgetKind } from '@/models/widget';
import type { Clock } from '@/services/clock';
import { createQueue } from '@/services/queue';
import { WidgetLayout } from './WidgetLayout';
import { readSharedState, readSlot } from './widgetStorage';

const DEFAULT_SLOT = 1;

/** Draws the widgets that are placed on the Home screen. */
export interface WidgetRenderer {
  readContent(widgetInfo: WidgetInfo): Promise<WidgetContent>;
  redrawWidget(widgetInfo: WidgetInfo): Promise<void>;
  redrawKinds(kinds: readonly WidgetKind[]): Promise<void>;
}

/** The provider's class name, as declared in plugins/androidWidgetOptions.js. */
function getProviderName(kind: WidgetKind): string {
  return `${WIDGET_KIND_NAMES[kind]}Widget`;
}

export function getWidgetKind({ widgetName }: WidgetInfo): WidgetKind {
  const kind = WIDGET_KINDS.find((candidate) => getProviderName(candidate) === widgetName);
  if (!kind) throw new Error(`Unknown widgetName: ${widgetName}`);
  return kind;
}

export function createWidgetRenderer(clock: Clock): WidgetRenderer {
  // Serialises each read with its draw, so that stale content never overwrites newer content.
  const enqueue = createQueue();

  async function readContent(widgetInfo: WidgetInfo): Promise<WidgetContent> {
    const [slot, sharedState] = await Promise.all([
      readSlot(widgetInfo.widgetId),
      readSharedState(),
    ]);
    const widgetSlot = { kind: getWidgetKind(widgetInfo), slot: slot ?? DEFAULT_SLOT };
    return getWidgetContent(widgetSlot, sharedState, clock());
  }

  async function renderWidget(widgetInfo: WidgetInfo): Promise<ReactElement> {
    const frame = {
      widthDp: widgetInfo.width,
      heightDp: widgetInfo.height,
      fontScale: PixelRatio.getFontScale(),
    };
    return <WidgetLayout content={await readContent(widgetInfo)} frame={frame} />;
  }

  // The library queries the current size; the size in a queued task's WidgetInfo can be stale.
  function redrawWidget({ widgetName, widgetId }: WidgetInfo): Promise<void> {
    return enqueue(() => requestWidgetUpdateById({ widgetName, widgetId, renderWidget }));
  }

  async function redrawKinds(kinds: readonly WidgetKind[]): Promise<void> {
    const widgetInfos = await Promise.all(
      kinds.map((kind) => getWidgetInfo(getProviderName(kind))),
    );
    await Promise.all(widgetInfos.flat().map(redrawWidget));
  }

  return { readContent, redrawWidget, redrawKinds };
}
