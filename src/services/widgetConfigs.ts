import { MAX_WIDGETS_PER_KIND } from '@/constants/limits';
import { widgetConfigSchema, type WidgetConfig } from '@/models/widgetConfig';
import type { Table } from './collection';

/** The error message for a configuration whose `slot` exceeds the per-kind limit, or null. */
export function getWidgetLimitError({ kind, slot }: WidgetConfig): string | null {
  return slot > MAX_WIDGETS_PER_KIND
    ? `You can keep up to ${MAX_WIDGETS_PER_KIND} ${kind} widgets. Delete one to add another.`
    : null;
}

export const WIDGET_CONFIG_TABLE: Table<WidgetConfig> = {
  name: 'widgetConfigs',
  schema: widgetConfigSchema,
  overLimit: getWidgetLimitError,
};
