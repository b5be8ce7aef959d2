import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { getWidgetContent } from '@/format/widget/getWidgetContent';
import { parseSharedState } from '@/models/widget';
import type { SharedProps } from '../layoutProps';
import { HomeScreenWidget } from '../views/HomeScreenWidget';
import { LockScreenWidget } from '../views/LockScreenWidget';
import { parseSlotOption, type SlotOption } from '../widgetNames';

/** The layout of every widget kind: the slot option names the kind. */
export default function renderWidget(
  props: SharedProps,
  {
    configuration,
    date,
    widgetFamily,
    widgetRenderingMode = 'fullColor',
  }: WidgetEnvironment<{ slot: SlotOption }>,
): ReactElement {
  const widgetSlot = parseSlotOption(configuration.slot);
  const content = getWidgetContent(widgetSlot, parseSharedState(props), date.getTime());

  if (widgetFamily.startsWith('accessory')) {
    return (
      <LockScreenWidget
        content={content}
        family={widgetFamily}
        imageDirectoryUri={props.imageDirectoryUri}
      />
    );
  }
  return (
    <HomeScreenWidget
      kind={widgetSlot.kind}
      content={content}
      isSmall={widgetFamily === 'systemSmall'}
      isMonochrome={widgetRenderingMode !== 'fullColor'}
      imageDirectoryUri={props.imageDirectoryUri}
    />
  );
}
